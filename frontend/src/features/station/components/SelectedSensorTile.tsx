import type { SensorField } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { Column, Icon, Panel, Row, ThemedText } from '../../../components/ui';
import { tones } from '../../../theme';
import { type LatestValues, useSensorFormats } from '../hooks/useSensorFormats';
import { SENSOR_STYLES } from '../stationStyles';

interface SelectedSensorTileProps {
  station: LatestValues;
  field: SensorField;
  /** Given only with soil moisture. */
  refillPointPct?: number;
}

/** The latest value of the sensor that the chart shows. */
export function SelectedSensorTile({ station, field, refillPointPct }: SelectedSensorTileProps) {
  const { label, value, unit } = useSensorFormats().describeLatestValue(station, field);
  const { icon, tone } = SENSOR_STYLES[field];
  const vwcPct = station.latestReading?.soilMoistureVwc ?? null;

  return (
    <Panel tone={tone} style={{ borderWidth: 2, borderColor: tones[tone].foreground }}>
      <Row aria-live="polite">
        <Column fill>
          <Row>
            <Icon name={icon} color={tone} />
            <ThemedText bold color={tone} role="heading" aria-level={2}>
              {label}
            </ThemedText>
          </Row>
          {refillPointPct !== undefined && vwcPct !== null && (
            <MoistureStatus isDry={vwcPct < refillPointPct} />
          )}
        </Column>
        <ThemedText size="metric" bold>
          {value}
          {unit ? <ThemedText bold>{` ${unit}`}</ThemedText> : null}
        </ThemedText>
      </Row>
    </Panel>
  );
}

function MoistureStatus({ isDry }: { isDry: boolean }) {
  const { t } = useTranslation();
  const tone = isDry ? 'caution' : 'primary';
  return (
    <Row>
      <Icon name={isDry ? 'arrow-down-bold' : 'check-bold'} color={tone} />
      <ThemedText size="label" color={tone}>
        {isDry ? t('station.belowRefillPoint') : t('station.enoughMoisture')}
      </ThemedText>
    </Row>
  );
}
