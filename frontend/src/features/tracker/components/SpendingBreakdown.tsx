import { formatRupees, type SpendingSummary, toRupees } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Column,
  CropIllustration,
  IconTile,
  Row,
  RowGroup,
  SectionHeading,
  ThemedText,
} from '../../../components/ui';
import { usePlotLabels } from '../../../hooks';
import { cornerRadius, spacing, tones } from '../../../theme';
import { formatPaise, formatShare } from '../activityFormats';
import { ACTIVITY_TYPE_STYLES } from '../activityStyles';

export function SpendingByType({ summary }: { summary: SpendingSummary }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('spending.byType')} icon="chart-pie" />
      <RowGroup>
        {summary.byType.map(({ type, totalPaise }) => {
          const { icon, tone } = ACTIVITY_TYPE_STYLES[type];
          const sharePct = (totalPaise / summary.totalPaise) * 100;
          return (
            <Row key={type} gap="md" style={styles.row}>
              <IconTile icon={icon} tone={tone} />
              <Column fill>
                <Row wrap gap="none" justify="space-between">
                  <ThemedText bold>{t(`activityTypes.${type}`)}</ThemedText>
                  <ThemedText bold>{formatPaise(totalPaise)}</ThemedText>
                </Row>
                <Row>
                  <View style={styles.track}>
                    <View
                      style={[
                        styles.bar,
                        { width: `${sharePct}%`, backgroundColor: tones[tone].foreground },
                      ]}
                    />
                  </View>
                  <ThemedText size="label" color="secondary" align="right" style={styles.share}>
                    {formatShare(totalPaise, summary.totalPaise)}
                  </ThemedText>
                </Row>
              </Column>
            </Row>
          );
        })}
      </RowGroup>
    </>
  );
}

export function CostPerAcre({ summary }: { summary: SpendingSummary }) {
  const { t } = useTranslation();
  const { getCropName } = usePlotLabels();
  return (
    <>
      <SectionHeading title={t('spending.perAcre')} icon="ruler-square" />
      <RowGroup>
        {summary.byCrop.map(({ cropId, areaAcres, paisePerAcre }) => (
          <Row key={cropId} gap="md" style={styles.row}>
            <CropIllustration cropId={cropId} size={40} />
            <Row fill wrap justify="space-between">
              <Column>
                <ThemedText bold>{getCropName(cropId)}</ThemedText>
                <ThemedText size="label" color="secondary">
                  {t('units.acres', { count: areaAcres })}
                </ThemedText>
              </Column>
              <ThemedText bold>{formatRupees(Math.round(toRupees(paisePerAcre)))}</ThemedText>
            </Row>
          </Row>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  track: { flex: 1, borderRadius: cornerRadius.pill, backgroundColor: tones.neutral.fill },
  bar: { height: spacing.sm, borderRadius: cornerRadius.pill },
  share: { minWidth: 40 },
});
