import type { AlertReason, AlertType } from '@ritumitra/domain';
import type { IconStyle } from '../../components/ui';

export const ALERT_TYPE_STYLES: Record<AlertType, IconStyle> = {
  irrigation: { icon: 'water', tone: 'water' },
  pest: { icon: 'bug', tone: 'danger' },
  nutrition: { icon: 'sack', tone: 'nutrition' },
  weather: { icon: 'weather-windy', tone: 'caution' },
};

export const REASON_STYLES: Record<AlertReason['topic'], IconStyle> = {
  soil: { icon: 'water-alert', tone: 'caution' },
  rain: { icon: 'umbrella', tone: 'water' },
  watering: { icon: 'watering-can', tone: 'water' },
  probe: { icon: 'access-point', tone: 'caution' },
  pest: ALERT_TYPE_STYLES.pest,
  stage: { icon: 'sprout', tone: 'primary' },
  nutrients: ALERT_TYPE_STYLES.nutrition,
  heat: { icon: 'thermometer-high', tone: 'danger' },
  cold: { icon: 'snowflake', tone: 'water' },
  wind: ALERT_TYPE_STYLES.weather,
};
