import type { FastifyContextConfig } from 'fastify';

export const ADMIN_ACCESS: FastifyContextConfig = { access: ['admin'] };
