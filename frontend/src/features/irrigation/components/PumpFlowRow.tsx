import { useNavigation } from '@react-navigation/native';
import { formatNumber, type Plot } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, RowGroup } from '../../../components/ui';

/** Shows the pump's flow, or asks for it. Renders nothing for a rainfed plot. */
export function PumpFlowRow({ plot: { id, irrigation, pumpFlowLpm } }: { plot: Plot }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (irrigation === 'rainfed') return null;
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="water-pump" tone="water" />}
        title={pumpFlowLpm === null ? t('pumpFlow.prompt') : t('pumpFlow.title')}
        subtitle={
          pumpFlowLpm === null
            ? t('pumpFlow.promptHint')
            : t('pumpFlow.flow', { value: formatNumber(pumpFlowLpm, 1) })
        }
        onPress={() => navigation.navigate('PumpFlow', { plotId: id })}
      />
    </RowGroup>
  );
}
