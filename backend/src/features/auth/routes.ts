import { codeRequestSchema, codeVerificationSchema, signInResultSchema } from '@ritumitra/domain';
import type { FastifyContextConfig } from 'fastify';
import type { ServerContext } from '../../common/context';
import type { ApiServer } from '../../common/http/apiServer';
import { endSession } from './sessions';
import { sendSignInCode, verifySignInCode } from './signInCodes';

const SIGN_IN_CONFIG: FastifyContextConfig = {
  access: 'public',
  rateLimit: { max: 60, timeWindow: '1 minute' },
};

export function registerRoutes(server: ApiServer, context: ServerContext): void {
  server.post(
    '/auth/request-code',
    { config: SIGN_IN_CONFIG, schema: { body: codeRequestSchema, security: [] } },
    async ({ body }, reply) => {
      await sendSignInCode(context, body);
      return reply.status(204).send();
    },
  );

  server.post(
    '/auth/verify',
    {
      config: SIGN_IN_CONFIG,
      schema: { body: codeVerificationSchema, response: { 200: signInResultSchema }, security: [] },
    },
    ({ body }) => verifySignInCode(context, body),
  );

  server.post('/auth/sign-out', async ({ session }, reply) => {
    await endSession(context, session);
    return reply.status(204).send();
  });
}
