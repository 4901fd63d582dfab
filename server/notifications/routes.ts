import type { FastifyInstance } from 'fastify';

export function notificationRoutes(_app: FastifyInstance) {}
