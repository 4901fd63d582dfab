import type { FastifyInstance } from 'fastify';

export function coverRoutes(_app: FastifyInstance) {}
