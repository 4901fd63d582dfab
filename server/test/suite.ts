import { afterAll } from 'vitest';
import type { Services } from '../services';
import { createTestServer } from './server';

/** A server for the tests of one file: `const server = await serverForSuite()`. */
export async function serverForSuite(handedIn?: Partial<Services>) {
  const server = await createTestServer(handedIn);
  afterAll(server.stop);
  await server.app.ready();
  return server;
}
