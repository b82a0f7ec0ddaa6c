import { useTranslation } from 'react-i18next';
import { usePlotLabels } from '../../../hooks';

/** Returns "Tomato, Chilli", or "All crops" for an item that names none. */
export function useCropListLabel(cropIds: string[]): string {
  const { t } = useTranslation();
  const { getCropName } = usePlotLabels();
  return cropIds.length === 0 ? t('terms.allCrops') : cropIds.map(getCropName).join(', ');
}
