import { serialSchema, type StationCredentials } from '@ritumitra/domain';
import noop from 'lodash/noop';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { InputField, useSchemaForm } from '../../../components/forms';
import {
  ActionButton,
  HeroPanel,
  Illustration,
  ScreenFrame,
  ScrollContent,
} from '../../../components/ui';
import { i18n } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/routes';
import { AdminForm } from '../components/AdminForm';
import { StationKeyPanel } from '../components/StationKeyPanel';
import { stationAdminApi } from '../store/stationAdminApi';

const registrationFormSchema = z.object({
  serial: z.string().refine((text) => serialSchema.safeParse(text).success, {
    error: () => i18n.t('admin.station.invalidSerial'),
  }),
});

export function StationRegistrationScreen({ navigation }: ScreenProps<'StationRegistration'>) {
  const { t } = useTranslation();
  const [registerStation] = stationAdminApi.useRegisterStationMutation();
  const [credentials, setCredentials] = useState<StationCredentials>();
  const form = useSchemaForm(registrationFormSchema, { serial: '' });
  const hero = (
    <HeroPanel
      picture={<Illustration name="station" size={64} />}
      title={credentials?.serial ?? t('terms.station')}
      subtitle={t('admin.station.linkHint')}
    />
  );

  if (credentials) {
    return (
      <ScreenFrame
        title={t('admin.station.register')}
        footer={
          <ActionButton
            variant="outlined"
            label={t('common.close')}
            onPress={() => navigation.goBack()}
          />
        }
      >
        <ScrollContent>
          {hero}
          <StationKeyPanel {...credentials} />
        </ScrollContent>
      </ScreenFrame>
    );
  }
  return (
    <AdminForm
      title={t('admin.station.register')}
      form={form}
      submitLabel={t('admin.station.register')}
      onSubmit={(values) => registerStation(values).unwrap().then(setCredentials)}
      onSaved={noop}
    >
      {hero}
      <InputField
        control={form.control}
        name="serial"
        icon="barcode"
        autoCapitalize="characters"
        autoCorrect={false}
        label={t('admin.station.serial')}
      />
    </AdminForm>
  );
}
