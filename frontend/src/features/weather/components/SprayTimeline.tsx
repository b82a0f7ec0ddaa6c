import {
  DAYTIME_HOURS,
  getIndiaDayStart,
  HOUR_MS,
  type IsoDate,
  type SprayWindow,
} from '@ritumitra/domain';
import range from 'lodash/range';
import { StyleSheet } from 'react-native';
import { Column, Icon, Row, ThemedText } from '../../../components/ui';
import { useDateFormats } from '../../../i18n';
import { colors, cornerRadius, tones } from '../../../theme';

const LABELLED_HOURS = [DAYTIME_HOURS.start, 12, DAYTIME_HOURS.end];

/** One segment per daytime hour, ticked inside `windows`. The text above it says the same. */
export function SprayTimeline({ date, windows }: { date: IsoDate; windows: SprayWindow[] }) {
  const { formatHour } = useDateFormats();
  const getTimeMs = (hour: number) => getIndiaDayStart(date).getTime() + hour * HOUR_MS;

  return (
    <Column aria-hidden gap="xs">
      <Row style={styles.segments}>
        {range(DAYTIME_HOURS.start, DAYTIME_HOURS.end)
          .map(getTimeMs)
          .map((timeMs) => {
            const isSuitable = windows.some(
              ({ start, end }) => Date.parse(start) <= timeMs && timeMs < Date.parse(end),
            );
            return (
              <Column
                key={timeMs}
                fill
                style={[styles.segment, isSuitable && styles.suitableSegment]}
              >
                <Icon
                  name={isSuitable ? 'check-bold' : 'close'}
                  color={isSuitable ? 'inverse' : 'secondary'}
                  size={14}
                />
              </Column>
            );
          })}
      </Row>
      <Row justify="space-between">
        {LABELLED_HOURS.map((hour) => (
          <ThemedText key={hour} size="caption" color="secondary">
            {formatHour(getTimeMs(hour))}
          </ThemedText>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  segments: { gap: 2, borderRadius: cornerRadius.control, overflow: 'hidden' },
  segment: {
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
  suitableSegment: { backgroundColor: tones.primary.foreground },
});
