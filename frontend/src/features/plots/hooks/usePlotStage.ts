import { getCropProgress, localizeText, MISSING_VALUE_TEXT, type Plot } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { useAppSelector, useToday } from '../../../hooks';
import { useLanguage } from '../../../i18n';
import { selectCrop } from '../../../store';

interface PlotStage {
  /** The stage's name, "Not planted yet" or "Harvested". */
  title: string;
  /** Absent outside the crop's calendar. */
  day?: { text: string; elapsedFraction: number };
}

export function usePlotStage(plot: Plot): PlotStage {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const crop = useAppSelector((state) => selectCrop(state, plot.cropId));
  if (plot.status === 'harvested') return { title: t('terms.harvested') };
  if (!crop) return { title: MISSING_VALUE_TEXT };

  const { phase, stage, cropDay, endDay } = getCropProgress(plot, crop, today);
  const title = stage ? localizeText(stage.names, language) : t('terms.notSown');
  if (phase !== 'growing') return { title };
  const text = t('calendar.cropDay', { day: cropDay, total: endDay });
  return { title, day: { text, elapsedFraction: cropDay / endDay } };
}
