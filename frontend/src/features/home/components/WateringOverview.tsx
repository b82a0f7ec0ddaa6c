import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, RowGroup } from '../../../components/ui';
import type { QueryResult } from '../../../hooks';
import { NoPlotView } from '../../farms';
import { AdviceCard, AdviceRow, type PlotAdvice } from '../../irrigation';
import { HarvestPrompt } from './HarvestPrompt';

const COLLAPSED_ROW_COUNT = 3;

/** The most urgent plot's advice in full, and a row for each of the others. */
export function WateringOverview({ items, query }: { items: PlotAdvice[]; query: QueryResult }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const [mostUrgent, ...others] = items;
  if (!mostUrgent) return <NoPlotView />;

  const rows = others.filter(
    ({ kind }, index) => isExpanded || index < COLLAPSED_ROW_COUNT || kind === 'water_now',
  );

  function openAdvice({ kind, activeAlertId, plot }: PlotAdvice): void {
    if (kind === 'water_now' && activeAlertId)
      navigation.navigate('AlertDetail', { alertId: activeAlertId });
    else navigation.navigate('PlotIrrigation', { plotId: plot.id });
  }

  return (
    <>
      <AdviceCard advice={mostUrgent} query={query} onPress={() => openAdvice(mostUrgent)} />
      {rows.length > 0 && (
        <RowGroup>
          {rows.map((advice) => (
            <AdviceRow key={advice.plot.id} advice={advice} onPress={() => openAdvice(advice)} />
          ))}
          {rows.length < others.length && (
            <ActionButton
              variant="text"
              icon="chevron-down"
              label={t('home.morePlots', { count: others.length - rows.length })}
              onPress={() => setIsExpanded(true)}
            />
          )}
        </RowGroup>
      )}
      {items.map(
        ({ plot, status }) => status?.isPastCalendar && <HarvestPrompt key={plot.id} plot={plot} />,
      )}
    </>
  );
}
