import { remoteConfigSchema } from '@ritumitra/domain';
import type { ServerContext } from '../../common/context';
import type { ApiServer } from '../../common/http/apiServer';
import { findConfigValue } from './repository';

export function registerRoutes(server: ApiServer, { database }: ServerContext): void {
  server.get('/config', { schema: { response: { 200: remoteConfigSchema } } }, async () => ({
    customerCareNumber: await findConfigValue(database, 'customerCareNumber'),
  }));
}
