import type { SpendingSummary } from '@ritumitra/domain';
import sumBy from 'lodash/sumBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type CategoryBar, CategoryBarChart } from '../../../components/charts';
import {
  type ChoiceOption,
  CropIllustration,
  OptionGrid,
  Panel,
  SectionHeading,
  ThemedText,
} from '../../../components/ui';
import { usePlotLabels } from '../../../hooks';
import { formatPaise } from '../activityFormats';

type Grouping = 'crop' | 'season' | 'year';

export function SpendingChart({ summary }: { summary: SpendingSummary }) {
  const { t } = useTranslation();
  const { getCropName } = usePlotLabels();
  const [grouping, setGrouping] = useState<Grouping>('crop');
  const groupingOptions: ChoiceOption<Grouping>[] = [
    { value: 'crop', label: t('terms.crop'), icon: 'sprout' },
    { value: 'season', label: t('terms.season'), icon: 'weather-pouring' },
    { value: 'year', label: t('tracker.year'), icon: 'calendar' },
  ];
  const barsByGrouping: Record<Grouping, CategoryBar[]> = {
    crop: summary.byCrop.map(({ cropId, totalPaise }) => ({
      key: cropId,
      label: getCropName(cropId),
      value: totalPaise,
      picture: <CropIllustration cropId={cropId} size={44} />,
    })),
    season: summary.bySeason.map(({ season, year, totalPaise }) => ({
      key: `${season}:${year}`,
      label: `${t(`seasons.${season}`)} ${year}`,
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
      <OptionGrid
        label={t('spending.groupedBy')}
        options={groupingOptions}
        value={grouping}
        onChange={setGrouping}
      />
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
