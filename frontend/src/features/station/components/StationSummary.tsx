import type { LinkedStation } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { Column, Icon, Illustration, Panel, Row, ThemedText } from '../../../components/ui';
import { useNow } from '../../../hooks';
import { useDateFormats } from '../../../i18n';
import { STATION_STATUS_STYLES } from '../stationStyles';

interface StationSummaryProps {
  station: LinkedStation;
  farmName: string;
}

export function StationSummary({ station, farmName }: StationSummaryProps) {
  const { t } = useTranslation();
  const { formatAge } = useDateFormats();
  const now = useNow();
  const { icon, tone } = STATION_STATUS_STYLES[station.status];

  return (
    <Panel>
      <Row gap="md">
        <Illustration name="station" size={60} />
        <Column fill>
          <Row gap="xs">
            <Icon name={icon} color={tone} size={22} />
            <ThemedText size="title" bold color={tone}>
              {t(`station.status.${station.status}`)}
            </ThemedText>
          </Row>
          <ThemedText size="label">
            {station.lastSeen
              ? t('station.lastSeen', { age: formatAge(station.lastSeen, now) })
              : t('station.neverSeen')}
          </ThemedText>
          <ThemedText
            size="caption"
            color="secondary"
          >{`${farmName} · ${station.serial}`}</ThemedText>
        </Column>
      </Row>
    </Panel>
  );
}
