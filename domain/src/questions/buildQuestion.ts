import type { Question, QuestionInput } from '../schemas/question';
import type { User } from '../schemas/user';
import { OPEN_QUESTION_FIELDS } from './questionState';

/** Returns a new question. Its revision is 0 until the server saves it. */
export function buildQuestion(
  input: QuestionInput,
  farmer: Pick<User, 'id' | 'language'>,
  now: Date,
): Question {
  return {
    ...input,
    ...OPEN_QUESTION_FIELDS,
    userId: farmer.id,
    language: farmer.language,
    photos: [],
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    revision: 0,
  };
}
