import {
  createPageSchema,
  idParamsSchema,
  messageInputSchema,
  pageQuerySchema,
  questionInputSchema,
  questionMessageSchema,
  questionSchema,
  questionThreadSchema,
} from '@ritumitra/domain';
import type { ServerContext } from '../../common/context';
import type { ApiServer } from '../../common/http/apiServer';
import { registerExpertRoutes } from './expertRoutes';
import { listMessages, postMessage } from './messages';
import { registerPhotoRoutes } from './photoRoutes';
import { listQuestions } from './questionRepository';
import { askQuestion, changeQuestionState, getThread } from './service';

export async function registerRoutes(server: ApiServer, context: ServerContext): Promise<void> {
  await registerPhotoRoutes(server, context);
  registerExpertRoutes(server, context);

  server.post(
    '/questions',
    {
      config: { access: ['farmer'] },
      schema: { body: questionInputSchema, response: { 200: questionSchema } },
    },
    ({ session, body }) => askQuestion(context, session.user, body),
  );

  server.get(
    '/questions',
    {
      schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(questionSchema) } },
    },
    ({ session, query }) => listQuestions(context.database, session.user.id, query),
  );

  server.get(
    '/questions/:id',
    { schema: { params: idParamsSchema, response: { 200: questionThreadSchema } } },
    ({ session, params }) => getThread(context, session.user, params.id),
  );

  server.post(
    '/questions/:id/close',
    { schema: { params: idParamsSchema, response: { 200: questionSchema } } },
    ({ session, params }) => changeQuestionState(context, session.user, params.id, 'close'),
  );

  server.post(
    '/questions/:id/messages',
    {
      schema: {
        params: idParamsSchema,
        body: messageInputSchema,
        response: { 200: questionMessageSchema },
      },
    },
    ({ session, params, body }) => postMessage(context, session.user, params.id, body),
  );

  server.get(
    '/questions/:id/messages',
    {
      schema: {
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(questionMessageSchema) },
      },
    },
    ({ session, params, query }) => listMessages(context, session.user, params.id, query),
  );
}
