import { MINUTE_MS } from '@ritumitra/domain';
import type { Feature } from '../../common/feature';
import { releaseExpiredClaims } from './assignments';
import { registerRoutes } from './routes';

export { detachExpert, releaseExpertQuestions } from './assignments';
export { findMessages } from './messageRepository';
export { deleteUserPhotos } from './photos';
export { emitQuestionChange, type QuestionChange } from './questionChanges';
export { findActiveQuestions, findQuestions } from './questionRepository';

export const questionsFeature: Feature = {
  registerRoutes,
  jobs: [{ name: 'release-expired-claims', intervalMs: MINUTE_MS, run: releaseExpiredClaims }],
};
