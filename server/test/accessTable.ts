import type { Endpoint, Role } from '@chalkweek/contract/endpoint';
import type { TestSchool } from './builders';
import type { Input } from './client';
import type { TestServer } from './server';

/** A feature lists these as `rows` in its `test/*.access.ts`. */
export interface AccessRow {
  endpoint: Endpoint;
  /** Stated apart from the endpoint's own `access`, so that one checks the other. */
  allowed: 'anyone' | 'any user' | Role[];
  /** A call that succeeds for those allowed. It is made afresh for each of them. */
  input?(school: TestSchool, server: TestServer): Input | Promise<Input>;
  /** What those allowed get, where it cannot be a success. */
  status?: number;
}
