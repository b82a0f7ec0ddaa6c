import type { Question, QuestionMessage } from '@ritumitra/domain';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import type { FlatList, LayoutRectangle } from 'react-native';
import { Column, ListContent } from '../../../components/ui';
import { spacing } from '../../../theme';
import { MessageRow } from './MessageRow';

interface MessageListProps {
  question: Question;
  messages: QuestionMessage[];
  header: ReactElement;
  footer: ReactElement;
  onRefresh: () => Promise<unknown>;
}

/**
 * Scrolls to the first line of the latest message when it opens, when a message arrives and when the
 * keyboard resizes it. That message is rendered in the list's footer, where it is always measured.
 */
export function MessageList({ question, messages, header, footer, onRefresh }: MessageListProps) {
  const listRef = useRef<FlatList<QuestionMessage>>(null);
  const contentHeight = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [footerLayout, setFooterLayout] = useState<LayoutRectangle>();
  const latestMessage = messages.at(-1);

  useEffect(() => {
    if (!footerLayout) return;
    const offset = contentHeight.current - footerLayout.height - spacing.xl;
    listRef.current?.scrollToOffset({ offset, animated: false });
  }, [footerLayout, viewportHeight]);

  return (
    <ListContent
      ref={listRef}
      data={messages.slice(0, -1)}
      initialNumToRender={messages.length}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <MessageRow question={question} message={item} />}
      ListHeaderComponent={header}
      ListFooterComponent={
        latestMessage ? (
          <Column
            key={latestMessage.id}
            gap="sm"
            onLayout={({ nativeEvent }) => setFooterLayout(nativeEvent.layout)}
          >
            <MessageRow question={question} message={latestMessage} />
            {footer}
          </Column>
        ) : (
          footer
        )
      }
      onRefresh={onRefresh}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => {
        contentHeight.current = height;
      }}
    />
  );
}
