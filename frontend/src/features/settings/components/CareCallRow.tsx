import { formatPhone } from '@ritumitra/domain';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { ErrorBanner, IconTile, ListRow, RowGroup } from '../../../components/ui';
import { getBundledCareNumber } from '../../../config/environment';
import { useAction, useAutoRefetch } from '../../../hooks';
import { configApi } from '../store/configApi';

/** Calls customer care. Renders nothing when no number is configured. */
export function CareCallRow() {
  const { t } = useTranslation();
  const configQuery = configApi.useGetConfigQuery();
  useAutoRefetch(configQuery);
  const call = useAction((phone: string) => openURL(`tel:${phone.replace(/\s/g, '')}`));
  const careNumber = configQuery.data?.customerCareNumber ?? getBundledCareNumber();
  if (!careNumber) return null;

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="phone" />}
          title={t('settings.callCare')}
          titleColor="primary"
          subtitle={formatPhone(careNumber)}
          onPress={() => call.run(careNumber)}
        />
      </RowGroup>
      <ErrorBanner error={call.error} />
    </>
  );
}
