import type { ErrorBody } from '@chalkweek/contract/api/common';
import { t } from '@chalkweek/contract/words';

/** An answer of 400 or more. Thrown inside a transaction, it also undoes it. */
export class Refusal extends Error {
  constructor(
    readonly statusCode: number,
    readonly body: ErrorBody,
  ) {
    super(body.reason);
  }
}

export const signInNeeded = (reason: string = t('server.signInNeeded')) =>
  new Refusal(401, { reason });

export const accessDenied = () =>
  new Refusal(403, { reason: t('server.accessDenied') });

export const notFound = () =>
  new Refusal(404, { reason: t('server.notFound') });

export const conflict = (reason: string) => new Refusal(409, { reason });

/** For an edit made on an old copy. `current` is sent as it is given. */
export const stale = (current: unknown) =>
  new Refusal(409, { reason: t('server.stale'), current });

export const invalid = (reason: string, fields?: ErrorBody['fields']) =>
  new Refusal(422, { reason, fields });

/** For a message that is a whole sentence, and so can be the reason too. */
export const invalidField = (field: string, message: string) =>
  invalid(message, { [field]: message });

/** A 422 whose reason is the first field's message. */
export function invalidFields(fields: Record<string, string>) {
  const [[field, message]] = Object.entries(fields);
  return invalid(
    field ? t('server.fieldAtFault', { field, message }) : message,
    fields,
  );
}

export function found<Row>(row: Row | null | undefined): Row {
  if (row === undefined || row === null) throw notFound();
  return row;
}
