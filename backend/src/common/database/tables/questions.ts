import type { SyncColumns } from './columns';

export interface QuestionTables {
  questions: SyncColumns & { plotId: string | null };
  messages: SyncColumns & { questionId: string };
}
