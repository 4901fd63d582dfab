import { LIMITS } from '@chalkweek/contract/limits';
import { t } from '@chalkweek/contract/words';
import type { FastifyInstance } from 'fastify';
import { invalid } from './refusal';

// The smallest thing that a school file has many of takes more than 24 bytes.
const MOST_BRACKETS = LIMITS.fileBytes / 24;

/** Megabytes of `[[[` or `{},{}` would take seconds and a gigabyte to parse. */
function hasTooManyBrackets(text: string) {
  const opening = /[[{]/g;
  for (let count = 0; opening.test(text); count++) {
    if (count > MOST_BRACKETS) return true;
  }
  return false;
}

export function limitJsonBodies(app: FastifyInstance) {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) =>
      hasTooManyBrackets(text)
        ? done(invalid(t('server.tooManyItems')))
        : parse(request, text, done),
  );
}
