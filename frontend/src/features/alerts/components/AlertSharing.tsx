import { type Alert, describeAlert } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { ActionButton, ErrorBanner, Row, useToast } from '../../../components/ui';
import { useAction, useRuntime } from '../../../hooks';
import { useDateFormats, useLanguage } from '../../../i18n';
import { useSpeech } from '../hooks/useSpeech';

/** Listen and Share. `subject` names the plot and farm. */
export function AlertSharing({ alert, subject }: { alert: Alert; subject: string }) {
  const { t } = useTranslation();
  const { shareSheet } = useRuntime().services;
  const { formatFullDate } = useDateFormats();
  const showToast = useToast();
  const speech = useSpeech(() => showToast(t('alerts.speechFailed')));
  const { heading, reason, action } = describeAlert(alert, useLanguage());
  const text = `${heading}\n${subject}\n\n${reason}\n\n${action}`;
  const sharing = useAction(() =>
    shareSheet.shareText(`${text}\n\n${t('common.appName')}, ${formatFullDate(alert.date)}`),
  );

  return (
    <>
      <Row wrap>
        {speech.hasVoice && (
          <ActionButton
            fill
            variant="outlined"
            icon={speech.isSpeaking ? 'stop' : 'volume-high'}
            label={speech.isSpeaking ? t('alerts.stopListening') : t('alerts.listen')}
            onPress={speech.isSpeaking ? speech.stopSpeaking : () => speech.speakText(text)}
          />
        )}
        <ActionButton
          fill
          variant="outlined"
          icon="share-variant"
          label={t('alerts.share')}
          onPress={sharing.run}
        />
      </Row>
      <ErrorBanner error={sharing.error} />
    </>
  );
}
