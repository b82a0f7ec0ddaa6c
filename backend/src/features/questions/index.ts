import type { Feature } from '../../common/feature';
import type { Question, QuestionMessage } from '@ritumitra/domain';
import type { Database } from '../../common/database';

export const findQuestions: (
  database: Database,
  userId: string,
  ids: string[],
) => Promise<Question[]> = () => Promise.resolve([]);
export const findMessages: (
  database: Database,
  userId: string,
  ids: string[],
) => Promise<QuestionMessage[]> = () => Promise.resolve([]);

export const questionsFeature: Feature = {};
