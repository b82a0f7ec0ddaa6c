import { formatNumber } from '../numbers';
import type { WeatherInputs } from '../schemas/calculationInputs';
import type { Language } from '../schemas/common';
import type { AlertWording } from './alertWording';
import { formatDayAndMonth, formatMessage } from './formatMessage';

const KEY_PREFIXES = { heavy_rain: 'heavyRain', heat: 'heat', cold: 'cold', wind: 'wind' } as const;

export function describeHazards({ hazards }: WeatherInputs, language: Language): AlertWording {
  const reasons = hazards.map(({ kind, date, value }) => ({
    topic: kind === 'heavy_rain' ? ('rain' as const) : kind,
    text: formatMessage(language, `${KEY_PREFIXES[kind]}Reason`, {
      date: formatDayAndMonth(language, date),
      value: formatNumber(value),
    }),
  }));
  return {
    title: hazards
      .map(({ kind }) => formatMessage(language, `${KEY_PREFIXES[kind]}Title`, {}))
      .join(' · '),
    summary: reasons.map(({ text }) => text).join(' '),
    reasons,
    actions: hazards.map(({ kind }) => formatMessage(language, `${KEY_PREFIXES[kind]}Action`, {})),
  };
}
