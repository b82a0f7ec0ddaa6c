import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, RowGroup } from '../../../components/ui';
import { useAutoRefetch } from '../../../hooks';
import { configApi } from '../../settings';
import { REFETCH_ON_MOUNT } from '../store/adminApi';

export function CareNumberRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = configApi.useGetConfigQuery(undefined, REFETCH_ON_MOUNT);
  useAutoRefetch(query);
  const careNumber = query.data?.customerCareNumber ?? '';

  return (
    <RowGroup>
      <ListRow
        title={t('admin.care.title')}
        subtitle={query.data && (careNumber || t('admin.care.notSet'))}
        leading={<IconTile icon="headset" />}
        onPress={() => navigation.navigate('CareNumberForm', { careNumber })}
      />
    </RowGroup>
  );
}
