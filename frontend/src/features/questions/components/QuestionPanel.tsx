import type { Question } from '@ritumitra/domain';
import type { ReactNode } from 'react';
import {
  Column,
  CropIllustration,
  Panel,
  Row,
  Separator,
  ThemedText,
} from '../../../components/ui';
import { useNow } from '../../../hooks';
import { useDateFormats } from '../../../i18n';
import { PhotoStrip } from './PhotoStrip';

interface QuestionPanelProps {
  question: Question;
  title: string;
  photoUris: string[];
  /** Tags or details under the question. */
  children: ReactNode;
}

/** The question in full, at the start of its thread. */
export function QuestionPanel({ question, title, photoUris, children }: QuestionPanelProps) {
  const { formatDateTime } = useDateFormats();
  const now = useNow();
  return (
    <Panel>
      <Row gap="md">
        <CropIllustration cropId={question.cropId} size={40} />
        <Column fill>
          <ThemedText bold>{title}</ThemedText>
          <ThemedText size="label" color="secondary">
            {formatDateTime(question.createdAt, now)}
          </ThemedText>
        </Column>
      </Row>
      <Separator />
      <ThemedText selectable>{question.text}</ThemedText>
      <PhotoStrip uris={photoUris} />
      {children}
    </Panel>
  );
}
