import { FORMULA_VARIABLES } from '@ritumitra/domain';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type BoundFieldProps, InputField } from '../../../components/forms';

export function FormulaField<Values extends FieldValues, Output>({
  ruleType,
  ...bindingProps
}: Omit<BoundFieldProps<Values, Output, string | undefined>, 'label'> & {
  ruleType: keyof typeof FORMULA_VARIABLES;
}) {
  const { t } = useTranslation();
  return (
    <InputField
      {...bindingProps}
      multiline
      autoCapitalize="none"
      autoCorrect={false}
      icon="calculator-variant-outline"
      label={t('admin.rule.formula')}
      hint={t('admin.rule.formulaHint', { variableNames: FORMULA_VARIABLES[ruleType].join(', ') })}
    />
  );
}
