import { useTranslation } from 'react-i18next';
import { ActionButton, Column, Icon, Panel, Row, ThemedText } from '../../../components/ui';
import { useAppDispatch, useAppSelector } from '../../../hooks';
import { preferencesChanged } from '../../../store';
import { useNotificationPermission } from '../hooks/useNotificationPermission';

/** Explains notifications before the system asks. Renders nothing once it has been answered. */
export function NotificationPrompt() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { permission, requestPermission } = useNotificationPermission();
  const isAnswered = useAppSelector((state) => state.preferences.hasAnsweredNotificationPrompt);
  if (isAnswered || permission !== 'undetermined') return null;

  function closePrompt(): void {
    dispatch(preferencesChanged({ hasAnsweredNotificationPrompt: true }));
  }

  function acceptPrompt(): void {
    closePrompt();
    requestPermission();
  }

  return (
    <Panel tone="primary">
      <Row gap="md">
        <Icon name="bell-ring" color="primary" size={32} />
        <Column fill>
          <ThemedText bold>{t('notifications.promptTitle')}</ThemedText>
          <ThemedText size="label" color="secondary">
            {t('notifications.promptMessage')}
          </ThemedText>
        </Column>
      </Row>
      <Row wrap>
        <ActionButton
          fill
          variant="outlined"
          label={t('notifications.later')}
          onPress={closePrompt}
        />
        <ActionButton fill label={t('notifications.allow')} onPress={acceptPrompt} />
      </Row>
    </Panel>
  );
}
