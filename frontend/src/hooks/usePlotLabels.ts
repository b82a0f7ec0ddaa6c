import { localizeText, type Plot } from '@ritumitra/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../i18n';
import { selectCrops } from '../store';
import { useAppSelector } from './useRuntime';

/** Returns functions that name crops, plots and seasons in the current language. */
export function usePlotLabels() {
  const { t } = useTranslation();
  const language = useLanguage();
  const crops = useAppSelector(selectCrops);

  return useMemo(() => {
    const getCropName = (cropId: string): string => {
      const crop = crops.find(({ id }) => id === cropId);
      return crop ? localizeText(crop.names, language) : t('terms.crop');
    };

    /** Returns "Cotton, 1 acre", or "Cotton, Well side" when the plot has a name. */
    const getPlotLabel = (plot: Pick<Plot, 'cropId' | 'name' | 'areaAcres'>): string =>
      `${getCropName(plot.cropId)}, ${plot.name || t('units.acres', { count: plot.areaAcres })}`;

    /** Returns "Tomato, Chilli", or "All crops" for an empty list. */
    const getCropListLabel = (cropIds: string[]): string =>
      cropIds.length === 0 ? t('terms.allCrops') : cropIds.map(getCropName).join(', ');

    /** Returns "Kharif 2026". */
    const getSeasonLabel = ({ season, year }: Pick<Plot, 'season' | 'year'>): string =>
      `${t(`seasons.${season}`)} ${year}`;

    return { getCropName, getPlotLabel, getCropListLabel, getSeasonLabel };
  }, [crops, language, t]);
}
