import type { Question, QuestionMessage } from '@ritumitra/domain';
import { StyleSheet } from 'react-native';
import { WriteStatusTag } from '../../../components/sync';
import { Icon, Panel, Row, ThemedText } from '../../../components/ui';
import { useAppSelector, useNow } from '../../../hooks';
import { useDateFormats } from '../../../i18n';
import { selectUser } from '../../../store';
import { spacing } from '../../../theme';
import { useSenderName } from '../hooks/useSenderName';

export function MessageRow({
  question,
  message,
}: {
  question: Question;
  message: QuestionMessage;
}) {
  const { formatDateTime } = useDateFormats();
  const now = useNow();
  const senderName = useSenderName(question, message);
  const isOwn = useAppSelector(selectUser).id === message.senderId;
  const tone = isOwn ? 'primary' : 'water';

  return (
    <Panel tone={tone} style={[styles.message, isOwn ? styles.own : styles.received]}>
      <Row wrap justify="space-between">
        <Row gap="xs" style={styles.sender}>
          <Icon
            name={message.senderId === question.userId ? 'account' : 'school'}
            color={tone}
            size={18}
          />
          <ThemedText size="label" bold color={tone}>
            {senderName}
          </ThemedText>
        </Row>
        <ThemedText size="caption" color="secondary">
          {formatDateTime(message.ts, now)}
        </ThemedText>
      </Row>
      <ThemedText selectable>{message.text}</ThemedText>
      <WriteStatusTag recordId={message.id} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  message: { maxWidth: '90%', gap: spacing.xs },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: 0 },
  received: { alignSelf: 'flex-start', borderBottomLeftRadius: 0 },
  sender: { flexShrink: 1 },
});
