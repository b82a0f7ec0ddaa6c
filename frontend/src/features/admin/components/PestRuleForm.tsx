import type { CatalogCrop, PestRule } from '@ritumitra/domain';
import mapValues from 'lodash/mapValues';
import { useTranslation } from 'react-i18next';
import { NumberField, useSchemaForm } from '../../../components/forms';
import { toLocalizedInput } from '../forms/localizedInput';
import { diseaseLimitsSchema, pestFormSchema } from '../forms/ruleFormSchemas';
import { AdviceTextField } from './AdviceTextField';
import { LocalizedTextField } from './LocalizedTextField';
import { RuleEditor } from './RuleEditor';

export function PestRuleForm({ crop, rule }: { crop: CatalogCrop; rule: PestRule }) {
  const { t } = useTranslation();
  const form = useSchemaForm(pestFormSchema, {
    ...rule,
    actionText: toLocalizedInput(rule.actionText),
    condition: {
      ...rule.condition,
      ...mapValues(diseaseLimitsSchema.parse(rule.condition), String),
      names: toLocalizedInput(rule.condition.names),
      symptoms: toLocalizedInput(rule.condition.symptoms),
    },
  });
  const { control } = form;

  return (
    <RuleEditor crop={crop} rule={rule} schema={pestFormSchema} form={form}>
      <LocalizedTextField
        control={control}
        name="condition.names"
        icon="tag-outline"
        label={t('admin.name')}
      />
      {rule.condition.trigger === 'leaf_wetness' && (
        <>
          <NumberField
            control={control}
            name="condition.leafWetnessThreshold"
            icon="leaf"
            label={t('sensors.leafWetness')}
            hint={t('admin.rule.leafWetnessHint')}
          />
          <NumberField
            control={control}
            name="condition.minWetHours"
            icon="clock-outline"
            label={t('admin.rule.wetHours')}
          />
          <NumberField
            control={control}
            name="condition.minTempC"
            icon="thermometer-low"
            label={t('admin.rule.minTemp')}
            unit="°C"
          />
          <NumberField
            control={control}
            name="condition.maxTempC"
            icon="thermometer-high"
            label={t('admin.rule.maxTemp')}
            unit="°C"
          />
        </>
      )}
      <LocalizedTextField
        multiline
        control={control}
        name="condition.symptoms"
        icon="magnify"
        label={t('alerts.whatToLookFor')}
      />
      <AdviceTextField control={control} name="actionText" />
    </RuleEditor>
  );
}
