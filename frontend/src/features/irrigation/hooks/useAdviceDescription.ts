import { addDays, type AdviceKind, formatNumber } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import type { IconStyle } from '../../../components/ui';
import { useToday } from '../../../hooks';
import { useDateFormats } from '../../../i18n';
import type { PlotAdvice } from '../store/adviceSelectors';

const ADVICE_STYLES: Record<AdviceKind, IconStyle> = {
  water_now: { icon: 'water-alert', tone: 'water' },
  probably_dry: { icon: 'water-alert', tone: 'caution' },
  wait_for_rain: { icon: 'weather-pouring', tone: 'caution' },
  watered_probe_dry: { icon: 'access-point', tone: 'caution' },
  watered_still_dry: { icon: 'water-alert', tone: 'primary' },
  expired: { icon: 'history', tone: 'caution' },
  next_watering: { icon: 'water', tone: 'primary' },
  watered: { icon: 'check-circle', tone: 'primary' },
  awaiting_reading: { icon: 'check-circle', tone: 'primary' },
  unavailable: { icon: 'cloud-sync-outline', tone: 'neutral' },
  no_data: { icon: 'cloud-question-outline', tone: 'neutral' },
  none_today: { icon: 'check-circle', tone: 'primary' },
  none_this_week: { icon: 'check-circle', tone: 'primary' },
  dry_off: { icon: 'barley', tone: 'primary' },
  not_sown: { icon: 'seed', tone: 'neutral' },
};

export function useAdviceDescription({ kind, date, dose, plot, status }: PlotAdvice) {
  const { t } = useTranslation();
  const { formatDayMonth } = useDateFormats();
  const today = useToday();

  function getTranslationKey() {
    const isRainfed = plot.irrigation === 'rainfed';
    if (kind === 'water_now' && isRainfed) return 'rainfed_now';
    if (kind === 'next_watering' && isRainfed) return 'rainfed_next';
    if (kind === 'next_watering' && date === addDays(today, 1)) return 'water_tomorrow';
    if (kind === 'watered' && date === today) return 'watered_today';
    return kind;
  }

  const key = getTranslationKey();
  const values = {
    // A title must not break inside its date.
    date: formatDayMonth(date).replace(' ', '\u00a0'),
    litres: formatNumber(dose?.litres ?? null),
    rain: formatNumber(status?.rainNext48hMm ?? null, 1),
  };
  return {
    ...ADVICE_STYLES[kind],
    title: t(`irrigation.titles.${key}`, values),
    message: t(`irrigation.messages.${key}`, values),
  };
}
