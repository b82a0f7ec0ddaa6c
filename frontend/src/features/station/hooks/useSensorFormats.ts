import {
  formatNumber,
  type LinkedStation,
  MISSING_VALUE_TEXT,
  SENSOR_RANGES,
  type SensorField,
} from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';

export type LatestValues = Pick<LinkedStation, 'latestReading' | 'rainTodayMm'>;

export function useSensorFormats() {
  const { t } = useTranslation();
  const unitSuffixes: Record<SensorField, string> = {
    soilMoistureVwc: '%',
    soilTempC: '°C',
    leafWetness: ` ${t('station.scaleMaximum', { max: SENSOR_RANGES.leafWetness.max })}`,
    leafTempC: '°C',
    rainMm: ` ${t('units.millimetre')}`,
    airTempC: '°C',
    rhPct: '%',
  };

  /** Returns "18%" or "1.25 mm", and a dash for null. */
  function formatSensorValue(field: SensorField, value: number | null): string {
    return value === null
      ? MISSING_VALUE_TEXT
      : formatSensorNumber(field, value) + unitSuffixes[field];
  }

  /** Returns the texts of a sensor's tile. Rain is today's total. */
  function describeLatestValue(station: LatestValues, field: SensorField) {
    const isRain = field === 'rainMm';
    const value = isRain ? station.rainTodayMm : (station.latestReading?.[field] ?? null);
    return {
      label: isRain ? t('station.rainToday') : t(`sensors.${field}`),
      value: formatSensorNumber(field, value),
      unit: value === null ? undefined : unitSuffixes[field].trim(),
    };
  }

  return { formatSensorValue, describeLatestValue };
}

/** Rain comes in steps of 0.25 mm. */
function formatSensorNumber(field: SensorField, value: number | null): string {
  return formatNumber(value, field === 'rainMm' ? 2 : 1);
}
