import { MAX_PHOTOS_PER_QUESTION } from '@ritumitra/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LabeledField } from '../../../components/forms';
import { ActionButton, Column, Row, StatusBanner } from '../../../components/ui';
import type { usePhotoPicker } from '../hooks/usePhotoPicker';
import type { QuestionForm } from '../questionForm';
import { PhotoStrip } from './PhotoStrip';

interface PhotoFieldProps {
  form: QuestionForm;
  picker: ReturnType<typeof usePhotoPicker>;
}

export function PhotoField({ form, picker }: PhotoFieldProps) {
  const { t } = useTranslation();
  const { value: photos, onChange } = useController({
    control: form.control,
    name: 'photos',
  }).field;

  return (
    <LabeledField
      icon="camera"
      label={t('questions.photos.label', { limit: MAX_PHOTOS_PER_QUESTION })}
      hint={t('questions.steps.photo.detail')}
      errorMessage={picker.hasFailed ? t('questions.photos.addFailed') : undefined}
    >
      <Column gap="sm">
        <PhotoStrip
          uris={photos.map((photo) => photo.uri)}
          onRemove={(uri) => onChange(photos.filter((photo) => photo.uri !== uri))}
        />
        {photos.length < MAX_PHOTOS_PER_QUESTION && (
          <Row wrap>
            <ActionButton
              fill
              variant="outlined"
              icon="camera-plus"
              label={t('questions.photos.camera')}
              isLoading={picker.isPicking}
              onPress={picker.openCamera}
            />
            <ActionButton
              fill
              variant="outlined"
              icon="image-multiple"
              label={t('questions.photos.gallery')}
              disabled={picker.isPicking}
              onPress={picker.openGallery}
            />
          </Row>
        )}
        {picker.isCameraDenied && (
          <StatusBanner icon="camera-off" message={t('questions.photos.cameraDenied')} />
        )}
      </Column>
    </LabeledField>
  );
}
