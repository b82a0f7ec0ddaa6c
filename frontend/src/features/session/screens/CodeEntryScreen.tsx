import { formatPhone, removeDigitSeparators, SIGN_IN_CODE_LENGTH } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { InputField, useSchemaForm } from '../../../components/forms';
import {
  ActionButton,
  ErrorBanner,
  Icon,
  Panel,
  Row,
  ScreenFrame,
  ScrollContent,
  SubmitButton,
  ThemedText,
  useToast,
} from '../../../components/ui';
import { useAction, useAppDispatch } from '../../../hooks';
import { i18n, useLanguage } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/routes';
import { fontSizes, spacing } from '../../../theme';
import { sessionApi } from '../store/sessionApi';
import { signIn } from '../store/sessionThunks';

const codeFormSchema = z.object({
  code: z
    .string()
    .overwrite(removeDigitSeparators)
    .length(SIGN_IN_CODE_LENGTH, { error: () => i18n.t('session.incompleteCode') }),
});

export function CodeEntryScreen({ route }: ScreenProps<'CodeEntry'>) {
  const { phone } = route.params;
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [requestCode] = sessionApi.useRequestCodeMutation();
  const form = useSchemaForm(codeFormSchema, { code: '' });

  const submission = useAction(form.handleSubmit(({ code }) => dispatch(signIn({ phone, code }))));
  const resend = useAction(async () => {
    await requestCode({ phone, language }).unwrap();
    form.reset();
    showToast(t('session.codeResent'));
  });

  return (
    <ScreenFrame
      title={t('session.codeTitle')}
      footer={<SubmitButton icon="check-bold" label={t('session.signIn')} action={submission} />}
    >
      <ScrollContent>
        <Panel tone="primary">
          <Row gap="md">
            <Icon name="message-text" color="primary" size={32} />
            <ThemedText emphasis={[formatPhone(phone)]}>
              {t('session.codeSent', { phone: formatPhone(phone) })}
            </ThemedText>
          </Row>
        </Panel>
        <Panel>
          <InputField
            control={form.control}
            name="code"
            icon="form-textbox-password"
            label={t('session.code')}
            hint={t('session.codeHint')}
            autoFocus
            inputMode="numeric"
            autoComplete="one-time-code"
            style={styles.code}
            contentStyle={styles.codeDigits}
            onSubmitEditing={() => submission.run()}
          />
        </Panel>
        <ErrorBanner error={resend.error} />
        <ActionButton
          variant="text"
          icon="refresh"
          label={t('session.resendCode')}
          isLoading={resend.isRunning}
          onPress={resend.run}
        />
      </ScrollContent>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: fontSizes.heading, textAlign: 'center' },
  codeDigits: { letterSpacing: spacing.sm },
});
