import { useNavigation } from '@react-navigation/native';
import { buildSampleAlert, type CatalogCrop, type Rule } from '@ritumitra/domain';
import type { ReactNode } from 'react';
import { type FieldValues, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { SectionHeading, StatusBanner } from '../../../components/ui';
import { useNow } from '../../../hooks';
import { useLanguage } from '../../../i18n';
import { AlertExplanation } from '../../alerts';
import { catalogAdminApi } from '../store/catalogAdminApi';
import { AdminForm } from './AdminForm';
import { ConfirmedAction } from './ConfirmedAction';
import { getRuleName } from './RuleRow';
import { StageHero } from './StageHero';

interface RuleEditorProps<Values extends FieldValues, Output extends Rule> {
  crop: CatalogCrop;
  rule: Rule;
  schema: z.ZodType<Output, Values>;
  form: UseFormReturn<Values, unknown, Output>;
  children: ReactNode;
}

/** What the three rule forms share: saving, deleting and the preview under their fields. */
export function RuleEditor<Values extends FieldValues, Output extends Rule>({
  children,
  ...props
}: RuleEditorProps<Values, Output>) {
  const { crop, rule, form } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const [saveRule] = catalogAdminApi.useSaveRuleMutation();
  const [deleteRule] = catalogAdminApi.useDeleteRuleMutation();
  const isDeletable = rule.type !== 'irrigation' && crop.rules.some(({ id }) => id === rule.id);

  return (
    <AdminForm
      title={getRuleName(rule, language, t)}
      form={form}
      onSubmit={(values) => saveRule(values).unwrap()}
    >
      <StageHero crop={crop} stageKey={rule.stageKey} />
      {children}
      <SectionHeading
        icon="eye-outline"
        title={t('admin.preview')}
        detail={t('admin.rule.previewBasis')}
      />
      <RulePreview {...props} />
      {isDeletable && (
        <ConfirmedAction
          label={t('admin.rule.delete')}
          message={t('admin.rule.deleteMessage')}
          action={() => deleteRule(rule.id).unwrap()}
          onDone={() => navigation.goBack()}
        />
      )}
    </AdminForm>
  );
}

function RulePreview<Values extends FieldValues, Output extends Rule>({
  crop,
  schema,
  form,
}: Omit<RuleEditorProps<Values, Output>, 'children'>) {
  const { t } = useTranslation();
  const now = useNow();
  const { data: rule } = schema.safeParse(useWatch({ control: form.control }));
  const alert = rule && buildSampleAlert(rule, crop, now);
  if (alert) return <AlertExplanation alert={alert} />;
  return <StatusBanner tone="neutral" icon="eye-off-outline" message={t('admin.rule.noPreview')} />;
}
