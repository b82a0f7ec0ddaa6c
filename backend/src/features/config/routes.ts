import { remoteConfigInputSchema, remoteConfigSchema } from '@ritumitra/domain';
import type { ServerContext } from '../../common/context';
import type { ApiServer } from '../../common/http/apiServer';
import { findConfigValue, saveConfigValue } from './repository';

export function registerRoutes(server: ApiServer, { database }: ServerContext): void {
  const response = { 200: remoteConfigSchema };
  const getConfig = async () => ({
    customerCareNumber: await findConfigValue(database, 'customerCareNumber'),
  });

  server.get('/config', { schema: { response } }, getConfig);
  server.get('/admin/config', { config: { access: ['admin'] }, schema: { response } }, getConfig);

  server.put(
    '/admin/config',
    { config: { access: ['admin'] }, schema: { body: remoteConfigInputSchema, response } },
    async ({ body }) => {
      await saveConfigValue(database, 'customerCareNumber', body.customerCareNumber);
      return body;
    },
  );
}
