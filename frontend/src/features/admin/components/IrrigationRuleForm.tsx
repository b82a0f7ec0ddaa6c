import type { CatalogCrop, IrrigationRule } from '@ritumitra/domain';
import mapValues from 'lodash/mapValues';
import { useTranslation } from 'react-i18next';
import { NumberField, useSchemaForm } from '../../../components/forms';
import { toLocalizedInput } from '../forms/localizedInput';
import { irrigationFormSchema } from '../forms/ruleFormSchemas';
import { AdviceTextField } from './AdviceTextField';
import { FormulaField } from './FormulaField';
import { RuleEditor } from './RuleEditor';

export function IrrigationRuleForm({ crop, rule }: { crop: CatalogCrop; rule: IrrigationRule }) {
  const { t } = useTranslation();
  const form = useSchemaForm(irrigationFormSchema, {
    ...rule,
    actionText: toLocalizedInput(rule.actionText),
    condition: mapValues(rule.condition, String),
  });
  const { control } = form;

  return (
    <RuleEditor crop={crop} rule={rule} schema={irrigationFormSchema} form={form}>
      <NumberField
        control={control}
        name="condition.refillPointPct"
        icon="water-alert"
        label={t('admin.rule.refillPoint')}
        hint={t('admin.rule.refillPointHint')}
        unit="%"
      />
      <NumberField
        control={control}
        name="condition.fieldCapacityPct"
        icon="water"
        label={t('admin.rule.fieldCapacity')}
        unit="%"
      />
      <NumberField
        control={control}
        name="condition.rootDepthM"
        icon="arrow-expand-down"
        label={t('admin.rule.rootDepth')}
        unit={t('admin.units.metre')}
      />
      <NumberField
        control={control}
        name="condition.rainThresholdMm"
        icon="weather-pouring"
        label={t('admin.rule.rainThreshold')}
        hint={t('admin.rule.rainThresholdHint')}
        unit={t('units.millimetre')}
      />
      <AdviceTextField control={control} name="actionText" />
      <FormulaField control={control} name="quantityFormula" ruleType="irrigation" />
    </RuleEditor>
  );
}
