import type { RegisteredStation } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { ConfirmedAction, HeroPanel, Illustration, Row, ThemedText } from '../../../components/ui';
import { useNow } from '../../../hooks';
import { useDateFormats } from '../../../i18n';
import { StationStatusTag } from '../../station';
import { stationAdminApi } from '../store/stationAdminApi';
import { StationKeyPanel } from './StationKeyPanel';

/** A station's status and farm, with the actions on its key and link. */
export function RegisteredStationSummary({ station }: { station: RegisteredStation }) {
  const { serial, status, farmName, lastSeen } = station;
  const { t } = useTranslation();
  const { formatAge } = useDateFormats();
  const now = useNow();
  const [rotateKey, { data: credentials }] = stationAdminApi.useRotateStationKeyMutation();
  const [releaseStation] = stationAdminApi.useReleaseStationMutation();

  return (
    <>
      <HeroPanel
        picture={<Illustration name="station" size={64} />}
        title={serial}
        subtitle={farmName ?? t('admin.station.notLinked')}
      >
        <Row wrap>
          <StationStatusTag status={status} />
          <ThemedText size="label" color="secondary">
            {lastSeen
              ? t('admin.station.lastSeen', { age: formatAge(lastSeen, now) })
              : t('station.neverSeen')}
          </ThemedText>
        </Row>
      </HeroPanel>
      {credentials && <StationKeyPanel {...credentials} />}
      <ConfirmedAction
        icon="key-change"
        label={t('admin.station.rotateKey')}
        message={t('admin.station.rotateKeyMessage')}
        action={() => rotateKey(serial).unwrap()}
      />
      {farmName !== null && (
        <ConfirmedAction
          icon="link-variant-off"
          label={t('admin.station.unlink')}
          message={t('admin.station.unlinkMessage')}
          action={() => releaseStation(serial).unwrap()}
        />
      )}
    </>
  );
}
