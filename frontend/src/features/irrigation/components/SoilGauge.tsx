import { formatNumber, type IrrigationStatus } from '@ritumitra/domain';
import clamp from 'lodash/clamp';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Row, ThemedText } from '../../../components/ui';
import { colors, cornerRadius, spacing, tones } from '../../../theme';

/** Positions, in percent of the track's width. */
const WILTING_POSITION = 10;
const FULL_POSITION = 88;
const MIN_POSITION = 5;
const MAX_POSITION = 95;

const POINTER_SIZE = 6;

/** Today's soil moisture against the refill point and the full level. */
export function SoilGauge({ status }: { status: IrrigationStatus }) {
  const { t } = useTranslation();
  const { vwcPct, wiltingPointPct, refillPointPct, fieldCapacityPct } = status;
  if (vwcPct === null) return null;

  function getPosition(valuePct: number): number {
    const fraction = (valuePct - wiltingPointPct) / (fieldCapacityPct - wiltingPointPct);
    return clamp(
      WILTING_POSITION + fraction * (FULL_POSITION - WILTING_POSITION),
      MIN_POSITION,
      MAX_POSITION,
    );
  }
  const position = getPosition(vwcPct);
  const refillPosition = getPosition(refillPointPct);

  return (
    <Column>
      <Row gap="none">
        <View style={{ flexGrow: position }} />
        <View style={styles.valueLabel}>
          <ThemedText size="label" bold color="inverse">
            {t(`irrigation.gauge.${status.dataSource}`, { value: formatNumber(vwcPct, 1) })}
          </ThemedText>
        </View>
        <View style={{ flexGrow: 100 - position }} />
      </Row>
      <View style={[styles.pointer, { left: `${position}%` }]} />
      <View style={styles.track}>
        <View style={[styles.healthyRange, { left: `${refillPosition}%` }]} />
        <View style={[styles.level, { width: `${position}%` }]} />
        <View style={[styles.tick, styles.refillTick, { left: `${refillPosition}%` }]} />
        <View style={[styles.tick, styles.fullTick]} />
      </View>
      <Row wrap gap="none" justify="flex-end">
        <Row gap="none" style={[styles.scaleLabel, { flexGrow: refillPosition }]}>
          <ThemedText size="label" color="secondary">
            {t('irrigation.gauge.dry')}
          </ThemedText>
        </Row>
        <Row
          gap="none"
          style={[styles.scaleLabel, { flexGrow: (FULL_POSITION - refillPosition) / 2 }]}
        >
          <ThemedText size="label" bold color="caution">
            {t('irrigation.gauge.refill', { value: formatNumber(refillPointPct, 1) })}
          </ThemedText>
        </Row>
        <ThemedText size="label" bold color="primary">
          {t('irrigation.gauge.full', { value: formatNumber(fieldCapacityPct, 1) })}
        </ThemedText>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  valueLabel: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: cornerRadius.control,
    backgroundColor: tones.water.foreground,
  },
  pointer: {
    width: 0,
    marginTop: -1,
    marginLeft: -POINTER_SIZE,
    borderWidth: POINTER_SIZE,
    borderBottomWidth: 0,
    borderColor: 'transparent',
    borderTopColor: tones.water.foreground,
  },
  track: {
    height: 16,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
    borderRadius: cornerRadius.control,
    backgroundColor: colors.surface,
  },
  healthyRange: {
    position: 'absolute',
    right: `${100 - FULL_POSITION}%`,
    height: '100%',
    backgroundColor: tones.primary.border,
  },
  level: {
    height: '100%',
    borderTopLeftRadius: cornerRadius.control,
    borderBottomLeftRadius: cornerRadius.control,
    backgroundColor: tones.water.foreground,
  },
  tick: { position: 'absolute', top: -4, bottom: -4, width: 4, marginLeft: -2, borderRadius: 2 },
  refillTick: { backgroundColor: tones.caution.foreground },
  fullTick: { left: `${FULL_POSITION}%`, backgroundColor: colors.primaryPressed },
  scaleLabel: { paddingRight: spacing.sm },
});
