import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, StatusBanner } from '../../../components/ui';
import { useAppSelector } from '../../../hooks';
import { selectUnansweredQuestions } from '../store/questionSelectors';
import { FarmerQuestionCard } from './FarmerQuestionCard';

/** Explains the limit. Its threads open above the form, which keeps what was typed. */
export function QuestionLimitBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const questions = useAppSelector(selectUnansweredQuestions);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openThread(questionId: string): void {
    setIsSheetOpen(false);
    navigation.navigate('QuestionThread', { questionId });
  }

  return (
    <>
      <StatusBanner
        message={t('errors.question_limit_reached')}
        action={{
          label: t('questions.form.showOpenQuestions'),
          icon: 'forum',
          onPress: () => setIsSheetOpen(true),
        }}
      />
      {isSheetOpen && (
        <ActionSheet title={t('questions.listTitle')} onClose={() => setIsSheetOpen(false)}>
          {questions.map((question) => (
            <FarmerQuestionCard
              key={question.id}
              question={question}
              onPress={() => openThread(question.id)}
            />
          ))}
        </ActionSheet>
      )}
    </>
  );
}
