import type { SensorField } from '@ritumitra/domain';
import chunk from 'lodash/chunk';
import { Column, MetricTile, Row } from '../../../components/ui';
import { type LatestValues, useSensorFormats } from '../hooks/useSensorFormats';
import { SECONDARY_SENSORS, SENSOR_STYLES } from '../stationStyles';

const ALL_SENSOR_ROWS: SensorField[][] = [['soilMoistureVwc'], ...chunk(SECONDARY_SENSORS, 2)];

interface SensorGridProps {
  station: LatestValues;
  rows?: SensorField[][];
  onSelect?: (field: SensorField) => void;
}

/** The latest value of each sensor. */
export function SensorGrid({ station, rows = ALL_SENSOR_ROWS, onSelect }: SensorGridProps) {
  const { describeLatestValue } = useSensorFormats();
  return (
    <Column gap="sm">
      {rows.map((fields, rowIndex) => (
        <Row key={rowIndex} wrap>
          {fields.map((field) => (
            <MetricTile
              key={field}
              {...describeLatestValue(station, field)}
              icon={SENSOR_STYLES[field].icon}
              tone={SENSOR_STYLES[field].tone}
              onPress={onSelect && (() => onSelect(field))}
            />
          ))}
        </Row>
      ))}
    </Column>
  );
}
