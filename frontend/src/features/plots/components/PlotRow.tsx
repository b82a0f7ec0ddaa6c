import { useNavigation } from '@react-navigation/native';
import type { Plot } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { WriteStatusTag } from '../../../components/sync';
import { CropIllustration, ListRow } from '../../../components/ui';
import { usePlotLabels } from '../../../hooks';
import { usePlotStage } from '../hooks/usePlotStage';

export function PlotRow({ plot }: { plot: Plot }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getPlotLabel } = usePlotLabels();
  const { title, day } = usePlotStage(plot);
  const seasonText = `${t(`seasons.${plot.season}`)} ${plot.year}`;

  return (
    <ListRow
      leading={<CropIllustration cropId={plot.cropId} size={40} />}
      title={getPlotLabel(plot)}
      subtitle={`${title} · ${day?.text ?? seasonText}`}
      onPress={() => navigation.navigate('PlotDetail', { plotId: plot.id })}
    >
      <WriteStatusTag recordId={plot.id} />
    </ListRow>
  );
}
