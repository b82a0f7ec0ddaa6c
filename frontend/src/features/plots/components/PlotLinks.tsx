import { useNavigation } from '@react-navigation/native';
import type { Plot } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, RowGroup } from '../../../components/ui';

export function PlotLinks({ plot }: { plot: Plot }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { plotId: plot.id };

  function openTab(screen: 'Calendar' | 'Tracker'): void {
    navigation.navigate('FarmerTabs', { screen, params }, { pop: true });
  }

  return (
    <RowGroup>
      {plot.status === 'active' && (
        <ListRow
          leading={<IconTile icon="water" tone="water" />}
          title={t('activityTypes.irrigation')}
          subtitle={t('plots.irrigationHint')}
          onPress={() => navigation.navigate('PlotIrrigation', params)}
        />
      )}
      <ListRow
        leading={<IconTile icon="calendar-month" />}
        title={t('tabs.calendar')}
        subtitle={t('plots.calendarHint')}
        onPress={() => openTab('Calendar')}
      />
      <ListRow
        leading={<IconTile icon="notebook" tone="caution" />}
        title={t('tabs.tracker')}
        subtitle={t('plots.trackerHint')}
        onPress={() => openTab('Tracker')}
      />
    </RowGroup>
  );
}
