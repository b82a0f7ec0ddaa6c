import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { BoundFieldProps } from '../../../components/forms';
import type { LocalizedInput } from '../forms/localizedInput';
import { LocalizedTextField } from './LocalizedTextField';

export function AdviceTextField<Values extends FieldValues, Output>(
  bindingProps: Omit<BoundFieldProps<Values, Output, LocalizedInput>, 'label'>,
) {
  const { t } = useTranslation();
  return (
    <LocalizedTextField
      {...bindingProps}
      multiline
      icon="lightbulb-on-outline"
      label={t('admin.rule.advice')}
    />
  );
}
