import { useNavigation } from '@react-navigation/native';
import { buildSampleAlert, type CatalogCrop, describeAlert, type Rule } from '@ritumitra/domain';
import { type ReactNode, useEffect } from 'react';
import { type FieldValues, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import {
  ConfirmedAction,
  IconTile,
  ListRow,
  RowGroup,
  SectionHeading,
} from '../../../components/ui';
import { useNow } from '../../../hooks';
import { useLanguage } from '../../../i18n';
import { ALERT_TYPE_STYLES, AlertExplanation } from '../../alerts';
import { catalogAdminApi } from '../store/catalogAdminApi';
import { AdminForm } from './AdminForm';
import { getRuleName } from './RuleRow';
import { StageHero } from './StageHero';

interface RuleEditorProps<Values extends FieldValues, Output extends Rule> {
  crop: CatalogCrop;
  rule: Rule;
  schema: z.ZodType<Output, Values>;
  form: UseFormReturn<Values, unknown, Output>;
  children: ReactNode;
}

/** What the three rule forms share: saving, deleting, and the preview of the alert. */
export function RuleEditor<Values extends FieldValues, Output extends Rule>({
  crop,
  rule,
  schema,
  form,
  children,
}: RuleEditorProps<Values, Output>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const [saveRule] = catalogAdminApi.useSaveRuleMutation();
  const [deleteRule, deletion] = catalogAdminApi.useDeleteRuleMutation();
  const now = useNow();
  const { data: editedRule } = schema.safeParse(useWatch({ control: form.control }));
  const alert = editedRule && buildSampleAlert(editedRule, crop, now);
  const description = alert && describeAlert(alert, language);
  const isDeletable = rule.type !== 'irrigation' && crop.rules.some(({ id }) => id === rule.id);

  // The form revalidates only the edited field, but a rule's error may belong to another one.
  const isValid = editedRule !== undefined;
  const { clearErrors } = form;
  useEffect(() => {
    if (isValid) clearErrors();
  }, [isValid, clearErrors]);

  return (
    <AdminForm
      title={getRuleName(rule, language, t)}
      form={form}
      isDeleting={deletion.isLoading || deletion.isSuccess}
      onSubmit={(values) => saveRule(values).unwrap()}
    >
      <StageHero crop={crop} stageKey={rule.stageKey}>
        <RowGroup>
          <ListRow
            leading={<IconTile {...ALERT_TYPE_STYLES[rule.type]} />}
            title={description?.title ?? t('admin.preview')}
            subtitle={description?.summary ?? t('admin.rule.noPreview')}
          />
        </RowGroup>
      </StageHero>
      {children}
      {alert && (
        <>
          <SectionHeading
            icon="eye-outline"
            title={t('admin.preview')}
            detail={t('admin.rule.previewBasis')}
          />
          <AlertExplanation alert={alert} />
        </>
      )}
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
