import type { SensorField, StationStatus } from '@ritumitra/domain';
import type { IconStyle } from '../../components/ui';

export const STATION_STATUS_STYLES: Record<StationStatus, IconStyle> = {
  online: { icon: 'check-circle', tone: 'primary' },
  stale: { icon: 'clock-alert', tone: 'caution' },
  offline: { icon: 'access-point-off', tone: 'danger' },
};

export const SENSOR_STYLES: Record<SensorField, IconStyle & { chartSymbol?: '%' | '°' }> = {
  soilMoistureVwc: { icon: 'water', tone: 'water', chartSymbol: '%' },
  soilTempC: { icon: 'thermometer', tone: 'neutral', chartSymbol: '°' },
  airTempC: { icon: 'sun-thermometer', tone: 'neutral', chartSymbol: '°' },
  leafWetness: { icon: 'leaf', tone: 'primary' },
  leafTempC: { icon: 'thermometer', tone: 'primary', chartSymbol: '°' },
  rhPct: { icon: 'water-percent', tone: 'water', chartSymbol: '%' },
  rainMm: { icon: 'weather-pouring', tone: 'water' },
};

/** Pairs related sensors in the rows under soil moisture. */
export const SECONDARY_SENSORS: SensorField[] = [
  'soilTempC',
  'airTempC',
  'leafWetness',
  'leafTempC',
  'rhPct',
  'rainMm',
];
