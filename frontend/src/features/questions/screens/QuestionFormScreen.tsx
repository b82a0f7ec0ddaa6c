import { MAX_PHOTOS_PER_QUESTION } from '@ritumitra/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen, InputField, useSchemaForm } from '../../../components/forms';
import { Icon, Row, ThemedText } from '../../../components/ui';
import { useAppDispatch, useAppSelector, useRecord } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/routes';
import { createUuid } from '../../../services/createUuid';
import { selectPlots } from '../../../store';
import { PhotoField } from '../components/PhotoField';
import { QuestionLimitBanner } from '../components/QuestionLimitBanner';
import { SubjectFields } from '../components/SubjectFields';
import { usePhotoPicker } from '../hooks/usePhotoPicker';
import { questionFormSchema } from '../questionForm';
import { selectIsQuestionLimitReached, selectQueuedPhotos } from '../store/questionSelectors';
import { queueQuestion } from '../store/questionThunks';

export function QuestionFormScreen({ route: { params }, navigation }: ScreenProps<'QuestionForm'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [questionId] = useState(() => params?.questionId ?? createUuid());
  const isLimitReached = useAppSelector((state) => selectIsQuestionLimitReached(state, questionId));
  const queuedPhotos = useAppSelector((state) => selectQueuedPhotos(state, questionId));
  const refusedQuestion = useRecord('questions', params?.questionId);
  const activePlots = useAppSelector(selectPlots).filter(({ status }) => status === 'active');
  // Undefined makes the user choose among several plots; null stands for another crop.
  const defaultPlotId = activePlots.length > 1 ? undefined : (activePlots[0]?.id ?? null);
  const plotId = refusedQuestion ? refusedQuestion.plotId : (params?.plotId ?? defaultPlotId);
  const plot = useRecord('plots', plotId);
  const form = useSchemaForm(questionFormSchema, {
    plotId: plotId === undefined ? undefined : (plot?.id ?? null),
    cropId: plot?.cropId ?? refusedQuestion?.cropId ?? '',
    text: refusedQuestion?.text ?? params?.text ?? '',
    photos: queuedPhotos,
  });
  const photoCount = useWatch({ control: form.control, name: 'photos' }).length;
  const photoPicker = usePhotoPicker(MAX_PHOTOS_PER_QUESTION - photoCount, (photo) =>
    form.setValue('photos', [...form.getValues('photos'), photo], { shouldDirty: true }),
  );

  return (
    <FormScreen
      title={t('questions.ask')}
      form={form}
      submitLabel={t('questions.form.submit')}
      submitIcon="send"
      isBusy={photoPicker.isPicking}
      onSubmit={({ photos, ...input }) =>
        dispatch(queueQuestion({ ...input, id: questionId }, photos))
      }
      onSaved={() =>
        refusedQuestion ? navigation.goBack() : navigation.replace('QuestionThread', { questionId })
      }
    >
      {isLimitReached && <QuestionLimitBanner />}
      <SubjectFields form={form} />
      <InputField
        multiline
        control={form.control}
        name="text"
        icon="pencil"
        label={t('questions.form.text')}
        placeholder={t('questions.form.textPlaceholder')}
      />
      <PhotoField form={form} picker={photoPicker} />
      <Row align="flex-start">
        <Icon name="shield-check" color="primary" />
        <ThemedText size="label" color="secondary">
          {t('questions.form.privacy')}
        </ThemedText>
      </Row>
    </FormScreen>
  );
}
