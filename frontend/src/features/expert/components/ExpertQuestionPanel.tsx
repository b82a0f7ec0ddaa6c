import type { ExpertThread } from '@ritumitra/domain';
import { usePlotLabels } from '../../../hooks';
import { QuestionPanel } from '../../questions';
import { useStageText } from '../hooks/useStageText';
import { ExpertStatusTag } from './ExpertStatusTag';
import { QuestionFact, QuestionFacts } from './QuestionFacts';

export function ExpertQuestionPanel({ thread }: { thread: ExpertThread }) {
  const { getCropName } = usePlotLabels();
  const stageText = useStageText(thread.plot);
  return (
    <QuestionPanel question={thread} title={getCropName(thread.cropId)} photoUris={thread.photos}>
      <QuestionFacts question={thread}>
        <QuestionFact icon="sprout" text={stageText} />
      </QuestionFacts>
      <ExpertStatusTag question={thread} />
    </QuestionPanel>
  );
}
