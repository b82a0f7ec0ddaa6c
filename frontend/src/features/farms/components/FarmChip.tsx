import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  ActionButton,
  ActionSheet,
  HeaderChip,
  IconTile,
  ListRow,
  OptionCard,
} from '../../../components/ui';
import { useAppDispatch, useAppSelector } from '../../../hooks';
import { preferencesChanged, selectCurrentFarm, selectFarms } from '../../../store';
import { spacing } from '../../../theme';

/** Names the current farm in a header, and switches it. Renders nothing without a farm. */
export function FarmChip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const farms = useAppSelector(selectFarms);
  const currentFarm = useAppSelector(selectCurrentFarm);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!currentFarm) return null;

  function switchFarm(farmId: string): void {
    dispatch(preferencesChanged({ selectedFarmId: farmId }));
    setIsSheetOpen(false);
  }

  function openFarmList(): void {
    setIsSheetOpen(false);
    navigation.navigate('FarmList');
  }

  return (
    <>
      <HeaderChip
        icon="map-marker"
        label={t('terms.farm')}
        value={currentFarm.name}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ActionSheet title={t('farms.choose')} onClose={() => setIsSheetOpen(false)}>
          {farms.map((farm) => (
            <OptionCard
              key={farm.id}
              label={farm.name}
              isSelected={farm.id === currentFarm.id}
              onPress={() => switchFarm(farm.id)}
              style={styles.option}
            >
              <ListRow
                leading={<IconTile icon="map-marker" />}
                title={farm.name}
                subtitle={t('units.acres', { count: farm.areaAcres })}
              />
            </OptionCard>
          ))}
          <ActionButton
            variant="outlined"
            icon="format-list-bulleted"
            label={t('farms.openList')}
            onPress={openFarmList}
          />
        </ActionSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: { alignItems: 'stretch', paddingHorizontal: spacing.md, paddingVertical: 0 },
});
