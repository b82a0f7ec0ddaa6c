import { type RemoteConfig, remoteConfigInputSchema } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { InputField, useSchemaForm } from '../../../components/forms';
import { StatusBanner } from '../../../components/ui';
import { useAppDispatch } from '../../../hooks';
import { i18n } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/routes';
import { configApi } from '../../settings';
import { AdminForm } from '../components/AdminForm';
import { peopleAdminApi } from '../store/peopleAdminApi';

const careNumberFormSchema = z
  .object({ customerCareNumber: z.string() })
  .refine((values) => remoteConfigInputSchema.safeParse(values).success, {
    path: ['customerCareNumber'],
    error: () => i18n.t('admin.care.invalid'),
  });

export function CareNumberFormScreen({ route }: ScreenProps<'CareNumberForm'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [saveRemoteConfig] = peopleAdminApi.useSaveRemoteConfigMutation();
  const form = useSchemaForm(careNumberFormSchema, { customerCareNumber: route.params.careNumber });

  async function submitConfig(values: RemoteConfig): Promise<void> {
    const config = await saveRemoteConfig(values).unwrap();
    await dispatch(configApi.util.upsertQueryData('getConfig', undefined, config));
  }

  return (
    <AdminForm title={t('admin.care.title')} form={form} onSubmit={submitConfig}>
      <StatusBanner tone="primary" icon="headset" message={t('admin.care.hint')} />
      <InputField
        control={form.control}
        name="customerCareNumber"
        inputMode="tel"
        icon="phone"
        label={t('admin.care.number')}
      />
    </AdminForm>
  );
}
