import { useTranslation } from 'react-i18next';
import { CropIllustration, ListRow } from '../../../components/ui';
import { usePlotLabels } from '../../../hooks';
import { useAdviceDescription } from '../hooks/useAdviceDescription';
import type { PlotAdvice } from '../store/adviceSelectors';

export function AdviceRow({ advice, onPress }: { advice: PlotAdvice; onPress: () => void }) {
  const { t } = useTranslation();
  const { getPlotLabel } = usePlotLabels();
  const { title, tone } = useAdviceDescription(advice);
  const { kind, dose, plot } = advice;
  const plotLabel = getPlotLabel(plot);
  return (
    <ListRow
      leading={<CropIllustration cropId={plot.cropId} size={40} />}
      title={title}
      titleColor={tone}
      subtitle={
        kind === 'water_now' && dose
          ? `${plotLabel} · ${t('units.litres', { count: dose.litres })}`
          : plotLabel
      }
      onPress={onPress}
    />
  );
}
