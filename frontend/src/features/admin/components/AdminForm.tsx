import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../../components/forms';
import { StatusBanner, useToast } from '../../../components/ui';
import { useAppSelector } from '../../../hooks';
import { selectIsOffline } from '../../../store';

type AdminFormProps<Values extends FieldValues, Output> = Omit<
  ComponentProps<typeof FormScreen<Values, Output>>,
  'submitLabel'
> & { submitLabel?: string };

/** A form that saves on the server: it warns while offline and confirms a save. */
export function AdminForm<Values extends FieldValues, Output>({
  submitLabel,
  onSubmit,
  children,
  ...formProps
}: AdminFormProps<Values, Output>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const isOffline = useAppSelector(selectIsOffline);

  async function submitForm(values: Output): Promise<void> {
    await onSubmit(values);
    showToast(t('common.saved'));
  }

  return (
    <FormScreen {...formProps} submitLabel={submitLabel ?? t('common.save')} onSubmit={submitForm}>
      {isOffline && <StatusBanner icon="cloud-off-outline" message={t('admin.offline')} />}
      {children}
    </FormScreen>
  );
}
