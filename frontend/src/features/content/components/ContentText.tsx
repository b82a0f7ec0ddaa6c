import { StyleSheet } from 'react-native';
import { Column, Panel, Row, ThemedText } from '../../../components/ui';
import { spacing } from '../../../theme';
import { splitParagraphs } from '../splitParagraphs';
import type { DisplayedContent } from '../types';
import { ContentByline } from './ContentByline';
import { ContentPicture } from './ContentPicture';
import { FallbackLanguageTag } from './FallbackLanguageTag';

/** An item's title and text. */
export function ContentText({ item }: { item: DisplayedContent }) {
  const body = item.body?.trim();
  return (
    <Column gap="sm">
      <Panel tone="primary">
        <ThemedText size="title" bold role="heading" aria-level={2}>
          {item.title}
        </ThemedText>
        <Row>
          <ContentPicture cropIds={item.cropIds} size={40} />
          <ContentByline item={item} />
        </Row>
        {item.isFallback && <FallbackLanguageTag />}
      </Panel>
      {body ? (
        <Panel style={styles.body}>
          {splitParagraphs(body).map((paragraph, index) => (
            <ThemedText key={index} selectable>
              {paragraph}
            </ThemedText>
          ))}
        </Panel>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ body: { gap: spacing.lg } });
