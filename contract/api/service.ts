import * as z from 'zod';
import { endpoint } from '../endpoint';

export const getHealth = endpoint({
  method: 'GET',
  path: '/health',
  summary: 'Check that the server and its database answer',
  access: 'public',
  reply: z.object({ status: z.literal('ok') }),
});

export const getOpenApi = endpoint({
  method: 'GET',
  path: '/openapi.json',
  summary: 'Read this description of the API',
  access: 'public',
  reply: z.unknown(),
});
