import type { SpendingSummary } from '@ritumitra/domain';
import sumBy from 'lodash/sumBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type CategoryBar, CategoryBarChart } from '../../../components/charts';
import {
  CropIllustration,
  Icon,
  OptionCard,
  Panel,
  Row,
  SectionHeading,
  ThemedText,
} from '../../../components/ui';
import { usePlotLabels } from '../../../hooks';
import { spacing } from '../../../theme';
import { formatPaise } from '../activityFormats';

const GROUPINGS = [
  { value: 'crop', labelKey: 'terms.crop', icon: 'sprout' },
  { value: 'season', labelKey: 'terms.season', icon: 'weather-pouring' },
  { value: 'year', labelKey: 'tracker.year', icon: 'calendar' },
] as const;

type Grouping = (typeof GROUPINGS)[number]['value'];

export function SpendingChart({ summary }: { summary: SpendingSummary }) {
  const { t } = useTranslation();
  const { getCropName, getSeasonLabel } = usePlotLabels();
  const [grouping, setGrouping] = useState<Grouping>('crop');
  const barsByGrouping: Record<Grouping, CategoryBar[]> = {
    crop: summary.byCrop.map(({ cropId, totalPaise }) => ({
      key: cropId,
      label: getCropName(cropId),
      value: totalPaise,
      picture: <CropIllustration cropId={cropId} size={44} />,
    })),
    season: summary.bySeason.map(({ season, year, totalPaise }) => ({
      key: `${season}:${year}`,
      label: getSeasonLabel({ season, year }),
      value: totalPaise,
    })),
    year: summary.byYear.map(({ year, totalPaise }) => ({
      key: String(year),
      label: String(year),
      value: totalPaise,
    })),
  };
  const includesOtherYears = sumBy(summary.bySeason, 'totalPaise') > summary.totalPaise;

  return (
    <Panel>
      <SectionHeading title={t('spending.groupedBy')} icon="chart-bar" />
      <Row wrap role="radiogroup" aria-label={t('spending.groupedBy')}>
        {GROUPINGS.map(({ value, labelKey, icon }) => (
          <OptionCard
            key={value}
            label={t(labelKey)}
            isSelected={value === grouping}
            onPress={() => setGrouping(value)}
            style={styles.option}
          >
            <Icon name={icon} color="primary" size={18} />
            <ThemedText size="label" bold color={value === grouping ? 'primary' : 'secondary'}>
              {t(labelKey)}
            </ThemedText>
          </OptionCard>
        ))}
      </Row>
      <CategoryBarChart
        key={grouping}
        label={t('spending.total')}
        bars={barsByGrouping[grouping]}
        formatValue={formatPaise}
      />
      {grouping === 'season' && includesOtherYears && (
        <ThemedText size="label" color="secondary">
          {t('spending.wholeSeasons')}
        </ThemedText>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1, flexDirection: 'row', gap: spacing.xs },
});
