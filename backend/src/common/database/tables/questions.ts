import type { Question, QuestionMessage } from '@ritumitra/domain';
import type { JsonColumn, SyncColumns } from './columns';

export interface PhotoFile {
  /** Chosen by the client. */
  id: string;
  /** The key in the `PhotoStore`. */
  key: string;
}

export interface QuestionTables {
  questions: Omit<Question, 'photos' | 'claimedAt' | 'createdAt' | 'updatedAt'> & {
    photoFiles: JsonColumn<PhotoFile[]>;
    claimedAt: Date | null;
    createdAt: Date;
    updatedAt: Date;
  };
  messages: SyncColumns & Pick<QuestionMessage, 'questionId' | 'senderId' | 'text'> & { ts: Date };
}
