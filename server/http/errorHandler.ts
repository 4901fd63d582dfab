import { t } from '@chalkweek/contract/words';
import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';
import { driverError } from '../db/database';
import { conflict, invalid, Refusal } from './refusal';

// Classes of PostgreSQL's error codes.
const BAD_VALUE = /^22/;
const BROKEN_KEY = /^23(503|505)/;
const NOT_SERVING = /^(08|53|55|57)/;

const unavailable = () => new Refusal(503, { reason: t('server.unavailable') });

function databaseRefusal(error: Error) {
  const cause = driverError(error);
  if (!(cause instanceof pg.DatabaseError))
    return error instanceof DrizzleQueryError ? unavailable() : null;
  const code = cause.code ?? '';
  if (BAD_VALUE.test(code)) return invalid(t('server.unstorableValue'));
  if (BROKEN_KEY.test(code)) return conflict(t('server.conflict'));
  return NOT_SERVING.test(code) ? unavailable() : null;
}

function refusalFor(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    const megabytes = Math.floor(request.routeOptions.bodyLimit / 2 ** 20);
    return new Refusal(413, { reason: t('server.tooLarge', { megabytes }) });
  }
  if (statusCode < 500)
    return new Refusal(statusCode, { reason: t('server.unreadable') });
  request.log.error({ err: error }, 'A request failed');
  return (
    databaseRefusal(error) ?? new Refusal(500, { reason: t('server.fault') })
  );
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const { statusCode, body } = refusalFor(error, request);
  reply.code(statusCode).send(body);
}
