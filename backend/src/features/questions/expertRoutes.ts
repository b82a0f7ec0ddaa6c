import {
  assignmentQuerySchema,
  createPageSchema,
  expertQuestionSchema,
  expertThreadSchema,
  idParamsSchema,
  questionSchema,
  queueQuerySchema,
} from '@ritumitra/domain';
import type { FastifyContextConfig } from 'fastify';
import type { ServerContext } from '../../common/context';
import type { ApiServer } from '../../common/http/apiServer';
import { listAssignments, listQueue } from './expertRepository';
import { getExpertThread } from './expertThread';
import { changeQuestionState } from './service';

const config: FastifyContextConfig = { access: ['expert'] };
const pageResponse = { 200: createPageSchema(expertQuestionSchema) };

export function registerExpertRoutes(server: ApiServer, context: ServerContext): void {
  server.get(
    '/expert/queue',
    { config, schema: { querystring: queueQuerySchema, response: pageResponse } },
    ({ query }) => listQueue(context.database, query),
  );

  server.get(
    '/expert/questions',
    { config, schema: { querystring: assignmentQuerySchema, response: pageResponse } },
    ({ session, query }) => listAssignments(context.database, session.user.id, query),
  );

  server.get(
    '/expert/questions/:id',
    { config, schema: { params: idParamsSchema, response: { 200: expertThreadSchema } } },
    ({ session, params }) => getExpertThread(context, session.user.id, params.id),
  );

  for (const action of ['claim', 'release'] as const) {
    server.post(
      `/questions/:id/${action}`,
      { config, schema: { params: idParamsSchema, response: { 200: questionSchema } } },
      ({ session, params }) => changeQuestionState(context, session.user, params.id, action),
    );
  }
}
