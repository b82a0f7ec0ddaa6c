import type { ContentKind } from '@ritumitra/domain';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { InputField } from '../../../components/forms';
import type { ContentFormOutput, ContentFormValues } from '../forms/contentForm';
import { CropListField } from './CropListField';

const LINK_INPUT_PROPS = {
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
  placeholder: 'https://',
} as const;

interface ContentFieldsProps {
  control: Control<ContentFormValues, unknown, ContentFormOutput>;
  kind: ContentKind;
}

export function ContentFields({ control, kind }: ContentFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <InputField
        control={control}
        name="title"
        icon="format-title"
        label={t('admin.content.title')}
      />
      {kind === 'video' && (
        <InputField
          {...LINK_INPUT_PROPS}
          control={control}
          name="url"
          icon="link-variant"
          label={t('admin.content.videoLink')}
          hint={t('admin.content.videoLinkHint')}
        />
      )}
      <InputField
        multiline
        control={control}
        name="body"
        icon="text"
        label={t('admin.content.body')}
        hint={t('admin.content.bodyHint')}
      />
      {kind === 'article' && (
        <InputField
          {...LINK_INPUT_PROPS}
          control={control}
          name="url"
          icon="link-variant"
          label={t('admin.content.sourceLink')}
        />
      )}
      {kind !== 'guidance' && (
        <InputField
          {...LINK_INPUT_PROPS}
          control={control}
          name="thumbnailUrl"
          icon="image-outline"
          label={t('admin.content.pictureLink')}
        />
      )}
      <CropListField control={control} name="cropIds" icon="sprout" label={t('admin.tabs.crops')} />
    </>
  );
}
