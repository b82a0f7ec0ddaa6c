import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyView, Illustration } from '../../../components/ui';
import { useAppSelector } from '../../../hooks';
import { selectCurrentFarm } from '../../../store';
import { FirstFarmCard } from './FirstFarmCard';

/** Leads to adding a plot to the current farm or, without a farm, to adding one. */
export function NoPlotView() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const farm = useAppSelector(selectCurrentFarm);
  if (!farm) return <FirstFarmCard />;

  return (
    <EmptyView
      picture={<Illustration name="stage-growth" size={80} />}
      title={t('farms.noPlotTitle')}
      message={t('farms.noPlotMessage')}
      action={{
        icon: 'plus',
        label: t('plots.add'),
        onPress: () => navigation.navigate('PlotForm', { farmId: farm.id }),
      }}
    />
  );
}
