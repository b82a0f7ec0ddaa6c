import type { CatalogCrop, NutritionRule } from '@ritumitra/domain';
import mapValues from 'lodash/mapValues';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LabeledField, NumberField, useSchemaForm } from '../../../components/forms';
import { toLocalizedInput } from '../forms/localizedInput';
import { nutritionFormSchema } from '../forms/ruleFormSchemas';
import { AdviceTextField } from './AdviceTextField';
import { FieldRow } from './FieldRow';
import { FormulaField } from './FormulaField';
import { RuleEditor } from './RuleEditor';

const NUTRIENTS = [
  { key: 'nitrogen', formula: 'N' },
  { key: 'phosphorus', formula: 'P2O5' },
  { key: 'potassium', formula: 'K2O' },
] as const;

const RATE_GROUPS = [
  { name: 'irrigatedKgPerAcre', icon: 'water' },
  { name: 'rainfedKgPerAcre', icon: 'weather-pouring' },
] as const;

export function NutritionRuleForm({ crop, rule }: { crop: CatalogCrop; rule: NutritionRule }) {
  const { t } = useTranslation();
  const form = useSchemaForm(nutritionFormSchema, {
    ...rule,
    actionText: toLocalizedInput(rule.actionText),
    condition: mapValues(rule.condition, (rates) => mapValues(rates, String)),
  });
  const { control } = form;
  const { errors } = useFormState({ control });

  return (
    <RuleEditor crop={crop} rule={rule} schema={nutritionFormSchema} form={form}>
      {RATE_GROUPS.map(({ name, icon }) => (
        <LabeledField
          key={name}
          icon={icon}
          label={t(`admin.rule.${name}`)}
          hint={t('admin.units.kgPerAcre')}
          errorMessage={errors.condition?.[name]?.message}
        >
          <FieldRow>
            {NUTRIENTS.map(({ key, formula }) => (
              <NumberField
                key={key}
                control={control}
                name={`condition.${name}.${key}`}
                label={formula}
              />
            ))}
          </FieldRow>
        </LabeledField>
      ))}
      <AdviceTextField control={control} name="actionText" />
      <FormulaField control={control} name="quantityFormula" ruleType="nutrition" />
    </RuleEditor>
  );
}
