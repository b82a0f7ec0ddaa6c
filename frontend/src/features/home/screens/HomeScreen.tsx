import { useTranslation } from 'react-i18next';
import { ScreenFrame } from '../../../components/ui';
import { useAppSelector } from '../../../hooks';
import { selectCurrentFarm, selectUser } from '../../../store';
import { FarmerHeaderActions } from '../../alerts';
import { FarmChip } from '../../farms';
import { FarmOverview } from '../components/FarmOverview';
import { NoFarmOverview } from '../components/NoFarmOverview';

export function HomeScreen() {
  const { t } = useTranslation();
  const { name } = useAppSelector(selectUser);
  const farm = useAppSelector(selectCurrentFarm);
  return (
    <ScreenFrame
      title={t('home.greeting', { name: name ?? '' })}
      hasBackButton={false}
      headerActions={<FarmerHeaderActions />}
      headerContent={farm && <FarmChip />}
    >
      {farm ? <FarmOverview key={farm.id} farmId={farm.id} /> : <NoFarmOverview />}
    </ScreenFrame>
  );
}
