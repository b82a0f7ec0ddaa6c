import { appointUser, type BuiltServer, createSession } from '@ritumitra/backend';
import type { Role, SignInResult } from '@ritumitra/domain';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface ApiClient extends SignInResult {
  /** Resolves to the reply's body, and rejects on a status of 400 or more. */
  request<Reply = unknown>(method: Method, url: string, body?: object): Promise<Reply>;
}

/** Signs `account` in without a code, creating it if needed, and calls the API in process. */
export async function createApiClient(
  { server, context }: BuiltServer,
  account: { phone: string; name?: string; role: Role },
): Promise<ApiClient> {
  const user = await appointUser(context, account);
  const token = await createSession(context.database, user.id, context.clock.now());
  return {
    token,
    user,
    async request<Reply>(method: Method, url: string, body?: object) {
      const response = await server.inject({
        method,
        url,
        body,
        headers: { authorization: `Bearer ${token}` },
      });
      if (response.statusCode >= 400) {
        throw new Error(`${method} ${url} returned ${response.statusCode}: ${response.body}`);
      }
      return JSON.parse(response.body || 'null') as Reply;
    },
  };
}
