import { useNavigation } from '@react-navigation/native';
import type { Plot } from '@ritumitra/domain';
import { WriteStatusTag } from '../../../components/sync';
import { CropIllustration, ListRow } from '../../../components/ui';
import { usePlotLabels } from '../../../hooks';
import { usePlotStage } from '../hooks/usePlotStage';

export function PlotRow({ plot }: { plot: Plot }) {
  const navigation = useNavigation();
  const { getPlotLabel, getSeasonLabel } = usePlotLabels();
  const { title, day } = usePlotStage(plot);

  return (
    <ListRow
      leading={<CropIllustration cropId={plot.cropId} size={40} />}
      title={getPlotLabel(plot)}
      subtitle={`${title} · ${day?.text ?? getSeasonLabel(plot)}`}
      onPress={() => navigation.navigate('PlotDetail', { plotId: plot.id })}
    >
      <WriteStatusTag recordId={plot.id} />
    </ListRow>
  );
}
