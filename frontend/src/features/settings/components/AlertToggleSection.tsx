import { ALERT_TYPES, type AlertType } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../components/forms';
import { ErrorBanner, RowGroup, SectionHeading, ThemedText } from '../../../components/ui';
import { useAction, useAppDispatch, useAppSelector } from '../../../hooks';
import { selectUser } from '../../../store';
import { ALERT_TYPE_STYLES } from '../../alerts';
import { NotificationsOffBanner } from '../../notifications';
import { saveProfile } from '../../session';

export function AlertToggleSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { alertToggles } = useAppSelector(selectUser);
  const toggle = useAction((type: AlertType, isEnabled: boolean) =>
    dispatch(saveProfile({ alertToggles: { ...alertToggles, [type]: isEnabled } })),
  );

  return (
    <>
      <SectionHeading icon="bell-ring" title={t('settings.notifications')} />
      <NotificationsOffBanner />
      <RowGroup>
        {ALERT_TYPES.map((type) => (
          <SwitchRow
            key={type}
            {...ALERT_TYPE_STYLES[type]}
            label={t(`alertTypes.${type}`)}
            value={alertToggles[type]}
            onChange={(isEnabled) => toggle.run(type, isEnabled)}
          />
        ))}
      </RowGroup>
      <ErrorBanner error={toggle.error} />
      <ThemedText size="label" color="secondary">
        {t('settings.notificationsHint')}
      </ThemedText>
    </>
  );
}
