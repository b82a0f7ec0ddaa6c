import {
  type Activity,
  type ActivityFilter,
  filterActivities,
  summarizeSpending,
} from '@ritumitra/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  Column,
  EmptyView,
  ErrorBanner,
  Icon,
  Panel,
  Row,
  ThemedText,
} from '../../../components/ui';
import { useAppSelector, usePlotLabels } from '../../../hooks';
import { selectPlots } from '../../../store';
import { formatPaise, formatShare } from '../activityFormats';
import { useCsvExport } from '../hooks/useCsvExport';
import { selectActivities } from '../store/activitySelectors';
import { CostPerAcre, SpendingByType } from './SpendingBreakdown';
import { SpendingChart } from './SpendingChart';

interface SpendingOverviewProps {
  filter: ActivityFilter;
  matchingActivities: Activity[];
}

export function SpendingOverview({ filter, matchingActivities }: SpendingOverviewProps) {
  const { plotId, type, year } = filter;
  const { t } = useTranslation();
  const { getCropName } = usePlotLabels();
  const activities = useAppSelector(selectActivities);
  const plots = useAppSelector(selectPlots);
  const csvExport = useCsvExport(matchingActivities);
  // Season and year totals reach beyond `year`, so the summary applies that filter itself.
  const summary = useMemo(
    () => summarizeSpending(filterActivities(activities, { plotId, type }), plots, year),
    [activities, plots, plotId, type, year],
  );

  const [topCrop] = summary.byCrop;
  if (!topCrop)
    return (
      <EmptyView
        picture="chart-bar"
        title={t('spending.empty')}
        message={t('tracker.emptyMessage')}
      />
    );

  const topShare = formatShare(topCrop.totalPaise, summary.totalPaise);
  return (
    <>
      <Panel tone="primary">
        <Column>
          <Row>
            <Icon name="wallet" color="primary" />
            <ThemedText bold color="primary">
              {year ? t('spending.totalInYear', { year }) : t('spending.total')}
            </ThemedText>
          </Row>
          <ThemedText size="hero" bold numberOfLines={1} adjustsFontSizeToFit>
            {formatPaise(summary.totalPaise)}
          </ThemedText>
          {summary.byCrop.length > 1 && (
            <ThemedText emphasis={[topShare]}>
              {t('spending.topCrop', { crop: getCropName(topCrop.cropId), share: topShare })}
            </ThemedText>
          )}
        </Column>
      </Panel>
      <SpendingChart summary={summary} />
      <SpendingByType summary={summary} />
      <CostPerAcre summary={summary} />
      <ErrorBanner error={csvExport.error} />
      <ActionButton
        label={t('tracker.export')}
        icon="share-variant"
        variant="outlined"
        isLoading={csvExport.isRunning}
        onPress={csvExport.run}
      />
    </>
  );
}
