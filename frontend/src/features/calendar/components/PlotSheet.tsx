import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionSheet, Column, IconTile, OptionCard, ThemedText } from '../../../components/ui';
import { useAppSelector, usePlotLabels } from '../../../hooks';
import { selectPlots } from '../../../store';
import { spacing } from '../../../theme';
import { PlotDescription } from './PlotDescription';

interface PlotSheetProps {
  selectedPlotId: string | undefined;
  /** Adds "All plots", which selects undefined. */
  hasAllOption?: boolean;
  onSelect: (plotId: string | undefined) => void;
  onClose: () => void;
}

/** Chooses among the plots of every farm. */
export function PlotSheet({ selectedPlotId, hasAllOption, onSelect, onClose }: PlotSheetProps) {
  const { t } = useTranslation();
  const { getPlotLabel } = usePlotLabels();
  const plots = useAppSelector(selectPlots);

  function selectPlot(plotId: string | undefined): void {
    onSelect(plotId);
    onClose();
  }

  return (
    <ActionSheet title={t('calendar.choosePlot')} onClose={onClose}>
      <Column gap="sm" role="radiogroup" aria-label={t('terms.plot')}>
        {hasAllOption && (
          <OptionCard
            label={t('calendar.allPlots')}
            isSelected={selectedPlotId === undefined}
            onPress={() => selectPlot(undefined)}
            style={styles.option}
          >
            <IconTile icon="view-grid" />
            <ThemedText bold>{t('calendar.allPlots')}</ThemedText>
          </OptionCard>
        )}
        {plots.map((plot) => (
          <OptionCard
            key={plot.id}
            label={getPlotLabel(plot)}
            isSelected={plot.id === selectedPlotId}
            onPress={() => selectPlot(plot.id)}
            style={styles.option}
          >
            <PlotDescription plot={plot} />
          </OptionCard>
        ))}
      </Column>
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    justifyContent: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
