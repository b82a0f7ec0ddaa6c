import { useTranslation } from 'react-i18next';
import { SyncStatusLine } from '../../../components/sync';
import { ActionButton, ListContent, ScreenFrame } from '../../../components/ui';
import { useAppSelector, useRuntime } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/routes';
import { selectCurrentFarm, selectFarms } from '../../../store';
import { FarmCard } from '../components/FarmCard';
import { FirstFarmCard } from '../components/FirstFarmCard';

export function FarmListScreen({ navigation }: ScreenProps<'FarmList'>) {
  const { t } = useTranslation();
  const { requestSync } = useRuntime();
  const currentFarm = useAppSelector(selectCurrentFarm);
  const otherFarms = useAppSelector(selectFarms).filter((farm) => farm !== currentFarm);

  return (
    <ScreenFrame
      title={t('farms.listTitle')}
      footer={
        currentFarm && (
          <ActionButton
            variant="outlined"
            icon="map-marker-plus"
            label={t('farms.add')}
            onPress={() => navigation.navigate('FarmForm')}
          />
        )
      }
    >
      {/* A saved farm becomes current: it comes first, and the key returns the list to its top. */}
      <ListContent
        key={currentFarm?.id}
        data={currentFarm ? [currentFarm, ...otherFarms] : []}
        renderItem={({ item }) => (
          <FarmCard farm={item} isCurrent={item === currentFarm && otherFarms.length > 0} />
        )}
        ListHeaderComponent={<SyncStatusLine />}
        ListEmptyComponent={<FirstFarmCard />}
        onRefresh={requestSync}
      />
    </ScreenFrame>
  );
}
