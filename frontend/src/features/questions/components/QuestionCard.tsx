import type { Question } from '@ritumitra/domain';
import type { ReactNode } from 'react';
import { Column, CropIllustration, Icon, Panel, Row, ThemedText } from '../../../components/ui';

interface QuestionCardProps {
  question: Question;
  tag: ReactNode;
  timeText: string;
  children?: ReactNode;
  onPress: () => void;
}

/** A question in a farmer's or an expert's list. */
export function QuestionCard({ question, tag, timeText, children, onPress }: QuestionCardProps) {
  return (
    <Panel onPress={onPress}>
      <Row>
        <CropIllustration cropId={question.cropId} size={40} />
        <Column fill gap="xs">
          <ThemedText bold numberOfLines={2}>
            {question.text}
          </ThemedText>
          <Row wrap>
            {tag}
            <ThemedText size="caption" color="secondary">
              {timeText}
            </ThemedText>
          </Row>
        </Column>
        <Icon name="chevron-right" />
      </Row>
      {children}
    </Panel>
  );
}
