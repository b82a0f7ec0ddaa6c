import { useNavigation } from '@react-navigation/native';
import type { Alert } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { ActionButton, ErrorBanner, Row, useToast } from '../../../components/ui';
import { useAction, useAppDispatch } from '../../../hooks';
import { changeAlertState, completeAlert } from '../store/alertThunks';

export function AlertAnswerButtons({ alert }: { alert: Alert }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();

  const answering = useAction(async (state: 'done' | 'dismissed') => {
    if (state === 'done') {
      const hasLoggedActivity = await dispatch(completeAlert(alert));
      showToast(hasLoggedActivity ? t('alerts.activityLogged') : t('common.saved'));
    } else {
      await dispatch(changeAlertState(alert.id, state));
    }
    navigation.goBack();
  });

  return (
    <>
      <ErrorBanner error={answering.error} />
      <Row wrap>
        <ActionButton
          fill
          variant="outlined"
          icon="close"
          label={t('alerts.dismiss')}
          onPress={() => answering.run('dismissed')}
        />
        <ActionButton
          fill
          icon="check-bold"
          label={t('common.done')}
          onPress={() => answering.run('done')}
        />
      </Row>
    </>
  );
}
