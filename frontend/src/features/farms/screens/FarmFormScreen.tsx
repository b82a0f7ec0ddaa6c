import { MAX_FARMS_PER_USER } from '@ritumitra/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeletedRecordScreen } from '../../../components/sync';
import { EmptyView, ScreenFrame } from '../../../components/ui';
import { useAppSelector, useRecord } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/routes';
import { selectFarms } from '../../../store';
import { FarmForm } from '../components/FarmForm';

export function FarmFormScreen({ navigation, route }: ScreenProps<'FarmForm'>) {
  const { farmId, isOnboarding } = route.params ?? {};
  const { t } = useTranslation();
  const farm = useRecord('farms', farmId);
  const farmCount = useAppSelector(selectFarms).length;
  // Read once, so that saving the last permitted farm does not replace its form.
  const [isAtLimit] = useState(farmCount >= MAX_FARMS_PER_USER);
  const [isDone, setIsDone] = useState(false);
  const openFarmList = () => setIsDone(true);

  // Leaves after the render that unmounts a deleted farm's form, and its discard guard with it.
  useEffect(() => {
    if (isDone) navigation.popTo('FarmList');
  }, [isDone, navigation]);

  if (farm) return <FarmForm key={farm.id} farm={farm} onDone={openFarmList} />;
  if (farmId) return <DeletedRecordScreen title={t('terms.farm')} />;
  if (!isAtLimit) return <FarmForm isSkippable={isOnboarding} onDone={openFarmList} />;
  return (
    <ScreenFrame title={t('farms.add')}>
      <EmptyView
        tone="caution"
        picture="map-marker-multiple"
        title={t('errors.farm_limit_reached')}
        action={{ label: t('farms.listTitle'), onPress: openFarmList }}
      />
    </ScreenFrame>
  );
}
