import isEmpty from 'lodash/isEmpty';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PickerField, SwitchField, useSchemaForm } from '../../../components/forms';
import { ConfirmedAction, SegmentedTabs } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/routes';
import { ArticleView, VideoDetails } from '../../content';
import { AdminForm } from '../components/AdminForm';
import { ContentFields } from '../components/ContentFields';
import { EDITING_LANGUAGES } from '../components/LanguageMark';
import { SourceText } from '../components/SourceText';
import {
  type ContentFormOutput,
  contentFormSchema,
  toContentFormValues,
  toPreviewContent,
} from '../forms/contentForm';
import { useContentLabels } from '../hooks/useContentLabels';
import { contentAdminApi } from '../store/contentAdminApi';

export function ContentFormScreen({ navigation, route }: ScreenProps<'ContentForm'>) {
  const { content, groupItems } = route.params;
  const { t } = useTranslation();
  const [saveContent] = contentAdminApi.useSaveContentMutation();
  const [deleteContent, deletion] = contentAdminApi.useDeleteContentMutation();
  const [isPreviewSelected, setIsPreviewSelected] = useState(false);
  const form = useSchemaForm(contentFormSchema, toContentFormValues(content));
  const { control } = form;
  const isPublished = useWatch({ control, name: 'isPublished' });
  // An invalid field must stay visible.
  const isPreview = isEmpty(useFormState({ control }).errors) && isPreviewSelected;

  const isNewGroup = groupItems.length === 0;
  const isStored = groupItems.some(({ id }) => id === content.id);
  const sourceItem = useContentLabels().findMainItem(groupItems);
  const unpublishedAction = content.publishedAt === null ? 'saveDraft' : 'withdraw';

  function submitContent({ isPublished, ...fields }: ContentFormOutput) {
    const publishedAt = isPublished ? (content.publishedAt ?? 'now') : null;
    return saveContent({ ...content, ...fields, publishedAt }).unwrap();
  }

  function renderPreview() {
    const preview = { ...content, ...toPreviewContent(form.getValues()) };
    return content.kind === 'video' ? (
      <VideoDetails video={preview} />
    ) : (
      <ArticleView article={preview} />
    );
  }

  return (
    <AdminForm
      title={isNewGroup ? t(`admin.content.add.${content.kind}`) : t(`languages.${content.lang}`)}
      form={form}
      isDeleting={deletion.isLoading || deletion.isSuccess}
      submitLabel={t(`admin.content.${isPublished ? 'publish' : unpublishedAction}`)}
      onSubmit={submitContent}
      onSaved={() => navigation.popTo('ContentGroup', { groupId: content.translationGroupId })}
    >
      <SegmentedTabs
        label={t('admin.tabs.content')}
        value={isPreview}
        onChange={setIsPreviewSelected}
        options={[
          { value: false, label: t('admin.content.write'), icon: 'pencil-outline' },
          { value: true, label: t('admin.preview'), icon: 'eye-outline' },
        ]}
      />
      <SwitchField
        control={control}
        name="isPublished"
        icon="earth"
        label={t('admin.content.showToFarmers')}
      />
      {isPreview ? (
        renderPreview()
      ) : (
        <>
          {isNewGroup && (
            <PickerField
              control={control}
              name="lang"
              icon="translate"
              label={t('terms.language')}
              options={EDITING_LANGUAGES.map((value) => ({
                value,
                label: t(`languages.${value}`),
              }))}
            />
          )}
          {sourceItem && !isStored && <SourceText content={sourceItem} />}
          <ContentFields control={control} kind={content.kind} />
          {isStored && (
            <ConfirmedAction
              label={t('common.delete')}
              message={t('admin.content.deleteMessage')}
              action={() => deleteContent(content.id).unwrap()}
              onDone={() => (groupItems.length > 1 ? navigation.goBack() : navigation.popToTop())}
            />
          )}
        </>
      )}
    </AdminForm>
  );
}
