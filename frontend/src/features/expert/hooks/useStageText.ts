import { getCropProgress, localizeText, type PlotContext } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { useAppSelector, useToday } from '../../../hooks';
import { useLanguage } from '../../../i18n';
import { selectCrop } from '../../../store';

/** Returns "Flowering, day 58", or null without a plot. */
export function useStageText(plot: PlotContext | null): string | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const crop = useAppSelector((state) => selectCrop(state, plot?.cropId));
  if (!plot || !crop) return null;

  const { phase, stage, cropDay } = getCropProgress(plot, crop, today);
  if (phase === 'harvested') return t('terms.harvested');
  if (!stage) return t('terms.notSown');
  return t('expert.plot.stageDay', { stage: localizeText(stage.names, language), day: cropDay });
}
