import { useNavigation } from '@react-navigation/native';
import { MAX_OPEN_QUESTIONS } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { SyncStatusLine } from '../../../components/sync';
import {
  ActionButton,
  HeroPanel,
  IconTile,
  Illustration,
  ListContent,
  ListRow,
  RowGroup,
  SectionHeading,
} from '../../../components/ui';
import { useAppSelector, useRuntime } from '../../../hooks';
import { selectIsOffline } from '../../../store';
import { selectQuestions, selectUnansweredQuestions } from '../store/questionSelectors';
import { FarmerQuestionCard } from './FarmerQuestionCard';

const STEPS = [
  { key: 'photo', icon: 'camera' },
  { key: 'write', icon: 'pencil' },
  { key: 'answer', icon: 'bell-ring' },
] as const;

/** The farmer's questions. It scrolls, and fills the space that it is given. */
export function QuestionList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestSync } = useRuntime();
  const isOffline = useAppSelector(selectIsOffline);
  const questions = useAppSelector(selectQuestions);
  const openCount = useAppSelector(selectUnansweredQuestions).length;

  return (
    <ListContent
      data={questions}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <FarmerQuestionCard
          question={item}
          onPress={() => navigation.navigate('QuestionThread', { questionId: item.id })}
        />
      )}
      onRefresh={requestSync}
      ListHeaderComponent={
        <>
          {isOffline && <SyncStatusLine />}
          <NewQuestionPanel />
          {questions.length > 0 ? (
            <SectionHeading
              icon="forum"
              title={t('questions.listTitle')}
              detail={t('questions.openCount', { openCount, limit: MAX_OPEN_QUESTIONS })}
            />
          ) : (
            <SectionHeading icon="help-circle" title={t('questions.steps.title')} />
          )}
        </>
      }
      ListEmptyComponent={
        <RowGroup>
          {STEPS.map(({ key, icon }) => (
            <ListRow
              key={key}
              leading={<IconTile icon={icon} />}
              title={t(`questions.steps.${key}.title`)}
              subtitle={t(`questions.steps.${key}.detail`)}
            />
          ))}
        </RowGroup>
      }
    />
  );
}

function NewQuestionPanel() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeroPanel
      picture={<Illustration name="ask-expert" size={52} />}
      title={t('questions.heroTitle')}
      subtitle={t('questions.heroMessage')}
    >
      <ActionButton
        icon="camera-plus"
        label={t('questions.ask')}
        onPress={() => navigation.navigate('QuestionForm')}
      />
    </HeroPanel>
  );
}
