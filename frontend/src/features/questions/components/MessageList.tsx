import type { Question, QuestionMessage } from '@ritumitra/domain';
import { type ReactElement, useRef } from 'react';
import type { FlatList } from 'react-native';
import { ListContent } from '../../../components/ui';
import { MessageRow } from './MessageRow';

interface MessageListProps {
  question: Question;
  messages: QuestionMessage[];
  header: ReactElement;
  footer: ReactElement;
  onRefresh: () => Promise<unknown>;
}

/** Scrolls to the end when it opens, when a message arrives and when the keyboard resizes it. */
export function MessageList({ question, messages, header, footer, onRefresh }: MessageListProps) {
  const listRef = useRef<FlatList<QuestionMessage>>(null);
  const content = useRef({ height: 0, messageCount: 0 });

  // `scrollToEnd` estimates rows that are not measured yet, and stops short of a new one.
  function scrollToLatest(): void {
    if (messages.length > 0)
      listRef.current?.scrollToOffset({ offset: content.current.height, animated: false });
  }

  function handleContentSizeChange(_width: number, height: number): void {
    const hasNewMessage = messages.length > content.current.messageCount;
    content.current = { height, messageCount: messages.length };
    if (hasNewMessage) scrollToLatest();
  }

  return (
    <ListContent
      ref={listRef}
      data={messages}
      initialNumToRender={messages.length + 1}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <MessageRow question={question} message={item} />}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      onRefresh={onRefresh}
      onLayout={scrollToLatest}
      onContentSizeChange={handleContentSizeChange}
    />
  );
}
