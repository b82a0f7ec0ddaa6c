import { describeAlert, formatRupees, localizeText } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { useAppSelector, usePlotLabels } from '../../../hooks';
import { useLanguage } from '../../../i18n';
import { type OutboxEntry, selectCrops, selectTables } from '../../../store';

/** Returns a line that tells the user which record `entry` is about. */
export function useEntrySummary({
  entity,
  recordId,
  localChange,
}: OutboxEntry): string | undefined {
  const { t } = useTranslation();
  const language = useLanguage();
  const { getPlotLabel } = usePlotLabels();
  const crops = useAppSelector(selectCrops);
  const storedRecord = useAppSelector(
    (state) => selectTables(state)[entity][recordId] ?? state.records.tables[entity][recordId],
  );
  const record = localChange.type === 'put' ? localChange.record : storedRecord;

  if (!record) return undefined;
  if ('sowingDate' in record) return getPlotLabel(record);
  if ('cost' in record)
    return `${t(`activityTypes.${record.type}`)} · ${formatRupees(record.cost)}`;
  if ('calculationInputs' in record) return describeAlert(record, language).title;
  if ('dueDate' in record) {
    const template = crops
      .flatMap((crop) => crop.templates)
      .find(({ id }) => id === record.templateId);
    return template ? localizeText(template.titles, language) : record.title;
  }
  return 'text' in record ? record.text : (record.name ?? undefined);
}
