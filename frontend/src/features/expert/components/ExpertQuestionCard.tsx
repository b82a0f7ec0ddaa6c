import { useNavigation } from '@react-navigation/native';
import type { ExpertQuestion } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { useNow, usePlotLabels } from '../../../hooks';
import { useDateFormats } from '../../../i18n';
import { QuestionCard } from '../../questions';
import { ExpertStatusTag } from './ExpertStatusTag';
import { QuestionFact, QuestionFacts } from './QuestionFacts';

export function ExpertQuestionCard({ question }: { question: ExpertQuestion }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAge } = useDateFormats();
  const { getCropName } = usePlotLabels();
  const now = useNow();
  const photoCount = question.photos.length;

  return (
    <QuestionCard
      question={question}
      tag={<ExpertStatusTag question={question} />}
      timeText={formatAge(question.state === 'open' ? question.createdAt : question.updatedAt, now)}
      onPress={() => navigation.navigate('ExpertThread', { questionId: question.id })}
    >
      <QuestionFacts question={question}>
        <QuestionFact icon="sprout" text={getCropName(question.cropId)} />
        {photoCount > 0 && (
          <QuestionFact icon="camera" text={t('expert.photoCount', { count: photoCount })} />
        )}
      </QuestionFacts>
    </QuestionCard>
  );
}
