import { skipToken } from '@reduxjs/toolkit/query/react';
import { formatPhone, parsePhoneInput, roleSchema, userNameSchema } from '@ritumitra/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  InputField,
  OptionField,
  phoneFieldSchema,
  useSchemaForm,
} from '../../../components/forms';
import { HeroPanel, Icon, StatusBanner } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/routes';
import { AdminForm } from '../components/AdminForm';
import { useRoleOptions } from '../hooks/useRoleOptions';
import { REFETCH_ON_MOUNT } from '../store/adminApi';
import { peopleAdminApi } from '../store/peopleAdminApi';

const appointmentFormSchema = z.object({
  phone: phoneFieldSchema,
  /** A blank name keeps the one that the account has. */
  name: z
    .string()
    .trim()
    .transform((text) => text || undefined)
    .pipe(userNameSchema.optional()),
  role: roleSchema,
});

export function AppointmentFormScreen({ route }: ScreenProps<'AppointmentForm'>) {
  const user = route.params?.user;
  const { t } = useTranslation();
  const roleOptions = useRoleOptions();
  const [appointUser] = peopleAdminApi.useAppointUserMutation();
  const form = useSchemaForm(appointmentFormSchema, {
    phone: user?.phone ?? '',
    name: '',
    role: user?.role ?? 'expert',
  });
  const { control } = form;
  const [role, phoneText] = useWatch({ control, name: ['role', 'phone'] });
  const phone = parsePhoneInput(phoneText);
  const { currentData: phoneOwner, isFetching } = peopleAdminApi.useFindUserQuery(
    phone && !user ? { search: phone } : skipToken,
    REFETCH_ON_MOUNT,
  );

  return (
    <AdminForm
      title={user ? t('admin.people.changeRole') : t('admin.people.appoint')}
      form={form}
      submitLabel={phoneOwner ? t('admin.people.changeRole') : undefined}
      isBusy={isFetching}
      onSubmit={({ name, ...appointment }) =>
        appointUser({ ...appointment, name: phoneOwner?.name ?? name }).unwrap()
      }
    >
      {user ? (
        <HeroPanel
          picture={<Icon name="account-circle" color="primary" size={56} />}
          title={user.name ?? t('admin.people.unnamed')}
          subtitle={formatPhone(user.phone)}
        />
      ) : (
        <>
          <InputField
            control={control}
            name="phone"
            inputMode="tel"
            icon="cellphone"
            label={t('terms.phone')}
            hint={t('admin.people.phoneHint')}
          />
          {phoneOwner && (
            <StatusBanner
              icon="account-alert"
              message={t('admin.people.phoneInUse', {
                name: phoneOwner.name ?? t('admin.people.unnamed'),
                role: t(`roles.${phoneOwner.role}`),
              })}
            />
          )}
          {!phoneOwner?.name && (
            <InputField
              control={control}
              name="name"
              autoCapitalize="words"
              icon="account-outline"
              label={t('admin.name')}
            />
          )}
        </>
      )}
      <OptionField
        control={control}
        name="role"
        icon="badge-account-outline"
        label={t('admin.people.role')}
        options={roleOptions}
      />
      <StatusBanner
        tone="neutral"
        icon="information-outline"
        message={t(`admin.roleHints.${role}`)}
      />
    </AdminForm>
  );
}
