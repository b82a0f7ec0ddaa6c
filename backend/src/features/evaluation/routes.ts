import { farmIrrigationStatusSchema, idParamsSchema } from '@ritumitra/domain';
import type { ServerContext } from '../../common/context';
import type { ApiServer } from '../../common/http/apiServer';
import { getFarmIrrigationStatus } from './irrigationStatus';

export function registerRoutes(server: ApiServer, context: ServerContext): void {
  server.get(
    '/farms/:id/irrigation-status',
    { schema: { params: idParamsSchema, response: { 200: farmIrrigationStatusSchema } } },
    ({ session, params }) => getFarmIrrigationStatus(context, session, params.id),
  );
}
