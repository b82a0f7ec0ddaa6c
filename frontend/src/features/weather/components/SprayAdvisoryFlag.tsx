import { type DailyWeather, getSprayOutlook } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Icon, Row, ThemedText } from '../../../components/ui';
import { spacing, tones } from '../../../theme';
import { useWeatherFormats } from '../hooks/useWeatherFormats';

/** The "Do not spray" strip at the foot of a card. Renders nothing on a day with no advisory. */
export function SprayAdvisoryFlag({ day, now }: { day: DailyWeather; now: Date }) {
  const { t } = useTranslation();
  const { describeSprayReason, describeSprayWindows } = useWeatherFormats();
  const { verdict, windows } = getSprayOutlook(day, now);
  if (verdict !== 'do_not_spray') return null;

  const title = t('spraying.doNotSpray');
  const reasons = day.sprayAdvisoryReasons.map((reason) => describeSprayReason(day, reason));
  return (
    <Row style={styles.flag}>
      <Icon name="cancel" color="caution" size={18} />
      <Column fill>
        <ThemedText size="label" color="caution" emphasis={[title]}>
          {[title, ...reasons].join(' · ')}
        </ThemedText>
        {windows.length > 0 && (
          <ThemedText size="label" color="caution">
            {t('spraying.except', { windows: describeSprayWindows(windows) })}
          </ThemedText>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  flag: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: tones.caution.border,
    backgroundColor: tones.caution.fill,
  },
});
