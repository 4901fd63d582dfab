import type { ErrorBody } from '@chalkweek/contract/api/common';
import { t } from '@chalkweek/contract/words';

/** An error whose message is written for the user. */
export class UserError extends Error {}

/** Why a call got no answer. */
type Silence = 'offline' | 'unreachable' | 'timeout';

function describe(status: number | Silence, body?: ErrorBody) {
  if (typeof status === 'string') {
    return t(`common.errors.${status}`);
  }
  if (status === 403) {
    return t('common.denied.title');
  }
  return body?.reason ?? t('common.errors.unexpected');
}

export class ApiError extends UserError {
  readonly status: number | Silence;
  /** On a 422: a message for each field at fault. */
  readonly fields: Record<string, string>;
  /** On a 422 about stored data: each fault in a sentence. */
  readonly problems: string[];
  /** On a 409 for a stale copy: the row as the server has it. */
  readonly current: unknown;

  constructor(status: number | Silence, body?: ErrorBody) {
    super(describe(status, body));
    this.status = status;
    this.fields = body?.fields ?? {};
    this.problems = body?.problems ?? [];
    this.current = body?.current;
  }
}

export const hasStatus = (error: unknown, ...statuses: ApiError['status'][]) =>
  error instanceof ApiError && statuses.includes(error.status);

export const messageOf = (error: unknown) =>
  error instanceof UserError ? error.message : t('common.errors.unexpected');
