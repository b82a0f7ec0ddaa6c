import { type Activity, formatCsv } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { useAction, useAppSelector, usePlotLabels, useRuntime, useToday } from '../../../hooks';
import { selectTables } from '../../../store';
import { formatUnit } from '../activityFormats';

const HEADER_KEYS = [
  'terms.date',
  'terms.farm',
  'terms.plot',
  'terms.crop',
  'terms.season',
  'activity.type',
  'activity.cost',
  'activity.quantity',
  'activity.unit',
  'activity.notes',
] as const;

/** Returns the action that hands `activities` to the share sheet as a CSV file. */
export function useCsvExport(activities: Activity[]) {
  const { t } = useTranslation();
  const { shareSheet } = useRuntime().services;
  const { getCropName, getPlotLabel, getSeasonLabel } = usePlotLabels();
  const { farms, plots } = useAppSelector(selectTables);
  const today = useToday();

  function buildRow(activity: Activity) {
    const plot = plots[activity.plotId];
    return [
      activity.date,
      plot && farms[plot.farmId]?.name,
      plot && getPlotLabel(plot),
      plot && getCropName(plot.cropId),
      plot && getSeasonLabel(plot),
      t(`activityTypes.${activity.type}`),
      activity.cost,
      activity.inputQty,
      formatUnit(activity.inputUnit, t),
      activity.notes,
    ];
  }

  return useAction(() =>
    shareSheet.shareFile({
      name: `ritumitra-${today}.csv`,
      mimeType: 'text/csv',
      content: formatCsv([HEADER_KEYS.map((key) => t(key)), ...activities.map(buildRow)]),
    }),
  );
}
