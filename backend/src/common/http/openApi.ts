import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { HTTP_STATUS_BY_ERROR_CODE } from '@ritumitra/domain';
import type { FastifySchema, RouteOptions } from 'fastify';
import {
  createJsonSchemaTransform,
  createJsonSchemaTransformObject,
} from 'fastify-type-provider-zod';
import { z } from 'zod';
import packageJson from '../../../package.json' with { type: 'json' };
import type { ApiServer } from './apiServer';

const schemaRegistry = z.registry<{ id: string; description: string }>();

const errorSchema = z
  .object({ code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE)), message: z.string() })
  .register(schemaRegistry, { id: 'Error', description: 'Any status of 400 or above.' });

/** Serves the API reference at `/docs` and its OpenAPI document at `/docs/json`. */
export async function registerOpenApi(server: ApiServer): Promise<void> {
  const toJsonSchemas = createJsonSchemaTransform({ schemaRegistry });
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Ritumitra API', version: packageJson.version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
      security: [{ bearer: [] }],
    },
    transform: (input) => toJsonSchemas({ ...input, schema: describeRoute(input.route) }),
    transformObject: createJsonSchemaTransformObject({ schemaRegistry }),
  });
  await server.register(async (scope) => {
    scope.addHook('onRoute', (route) => {
      route.config = { ...route.config, access: 'public' };
    });
    await scope.register(swaggerUi, {
      routePrefix: '/docs',
      staticCSP: true,
      uiConfig: { tagsSorter: 'alpha' },
    });
  });
}

/** Adds the route's roles and error reply to its schema. Its first path segment is its tag. */
function describeRoute({ method, url, config, schema }: RouteOptions): FastifySchema {
  const defaultResponse = method === 'GET' ? { 200: z.unknown() } : { 204: z.null() };
  return {
    tags: url.split('/').slice(1, 2),
    summary: Array.isArray(config?.access) ? `Role: ${config.access.join(' or ')}` : undefined,
    ...schema,
    response: { ...(schema?.response ?? defaultResponse), default: errorSchema },
  };
}
