import type { FastifyRequest } from 'fastify';
import { type DestinationStream, pino } from 'pino';
import { driverError } from './db/database';

/** An error's other fields can quote a row or a message, and so a secret. */
function describeError(thrown: unknown) {
  const error = driverError(thrown);
  if (!(error instanceof Error)) return { message: String(error) };
  const code = 'code' in error ? error.code : undefined;
  return { type: error.name, code, message: error.message, stack: error.stack };
}

/** The route's pattern stands in for the address, which can hold a link's token. */
const describeRequest = (request: FastifyRequest) => ({
  method: request.method,
  route: request.routeOptions.url,
  remoteAddress: request.ip,
});

export const createLog = (level: string, destination?: DestinationStream) =>
  pino(
    { level, serializers: { err: describeError, req: describeRequest } },
    destination,
  );
