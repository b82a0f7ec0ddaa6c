import { messageInputSchema } from '@ritumitra/domain';
import type { Dispatch, SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { TextBox, translateIssue } from '../../../components/forms';
import { Column, ErrorBanner, Icon, Row, StatusBanner, Touchable } from '../../../components/ui';
import { useAction } from '../../../hooks';
import { colors, cornerRadius, tones, touchTarget } from '../../../theme';

const MAX_INPUT_HEIGHT = 144;

interface ReplyBoxProps {
  label: string;
  draft: string;
  onChangeDraft: Dispatch<SetStateAction<string>>;
  /** A rejection is shown, and the draft is kept. */
  onSend: (text: string) => Promise<unknown>;
}

export function ReplyBox({ label, draft, onChangeDraft, onSend }: ReplyBoxProps) {
  const { t } = useTranslation();
  const text = draft.trim();
  const issue = messageInputSchema.shape.text.safeParse(text, {
    error: (rawIssue) => translateIssue(rawIssue, t),
  }).error?.issues[0];
  const sending = useAction(async () => {
    await onSend(text);
    // Keeps what was typed while the request was in flight.
    onChangeDraft((currentDraft) => currentDraft.replace(draft, ''));
  });

  return (
    <>
      <ErrorBanner error={sending.error} />
      {issue?.code === 'too_big' && <StatusBanner tone="danger" message={issue.message} />}
      <Row align="flex-end">
        <Column fill>
          <TextBox
            multiline
            label={label}
            placeholder={label}
            value={draft}
            onChangeText={onChangeDraft}
            contentStyle={styles.input}
          />
        </Column>
        <Touchable
          aria-label={t('questions.thread.send')}
          aria-busy={sending.isRunning}
          disabled={issue !== undefined || sending.isRunning}
          onPress={() => sending.run()}
          style={styles.sendButton}
        >
          {sending.isRunning ? (
            <ActivityIndicator aria-hidden color={colors.textInverse} />
          ) : (
            <Icon name="send" color="inverse" size={24} />
          )}
        </Touchable>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: touchTarget, maxHeight: MAX_INPUT_HEIGHT },
  sendButton: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.card,
    backgroundColor: tones.primary.foreground,
  },
});
