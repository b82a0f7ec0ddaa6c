import { type DailyWeather, getSprayOutlook } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { Column, Icon, Panel, Row, ThemedText } from '../../../components/ui';
import { useWeatherFormats } from '../hooks/useWeatherFormats';
import { SprayTimeline } from './SprayTimeline';

const NO_WINDOW_STYLE = {
  titleKey: 'spraying.noWindow',
  icon: 'clock-alert-outline',
  tone: 'neutral',
} as const;

const STYLES_BY_VERDICT = {
  do_not_spray: { titleKey: 'spraying.doNotSpray', icon: 'cancel', tone: 'caution' },
  suitable: { titleKey: 'spraying.good', icon: 'check-circle', tone: 'primary' },
  windows_ended: NO_WINDOW_STYLE,
  rain_chance_unknown: NO_WINDOW_STYLE,
  no_window: NO_WINDOW_STYLE,
} as const;

/** Whether and when to spray on `day`, and why. */
export function SprayPanel({ day, now }: { day: DailyWeather; now: Date }) {
  const { t } = useTranslation();
  const { describeSprayReason, describeSprayWindows } = useWeatherFormats();
  const { verdict, windows } = getSprayOutlook(day, now);
  const { titleKey, icon, tone } = STYLES_BY_VERDICT[verdict];
  const windowsText = describeSprayWindows(windows);

  return (
    <Panel tone={tone}>
      <Row>
        <Icon name={icon} color={tone} size={24} />
        <ThemedText size="title" bold color={tone} role="heading" aria-level={2}>
          {t(titleKey)}
        </ThemedText>
      </Row>
      {verdict === 'do_not_spray' ? (
        day.sprayAdvisoryReasons.map((reason) => (
          <Column key={reason}>
            <ThemedText bold>{describeSprayReason(day, reason)}</ThemedText>
            <ThemedText>{t(`spraying.explanations.${reason}`)}</ThemedText>
          </Column>
        ))
      ) : (
        <ThemedText>{t(`spraying.explanations.${verdict}`)}</ThemedText>
      )}
      {windows.length > 0 && (
        <>
          <ThemedText bold color="primary">
            {verdict === 'suitable' ? windowsText : t('spraying.except', { windows: windowsText })}
          </ThemedText>
          <SprayTimeline date={day.date} windows={windows} />
        </>
      )}
    </Panel>
  );
}
