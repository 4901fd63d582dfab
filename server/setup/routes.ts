import type { FastifyInstance } from 'fastify';

export function setupRoutes(_app: FastifyInstance) {}
