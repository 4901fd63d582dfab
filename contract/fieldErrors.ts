import * as z from 'zod';
import { listOf } from './phrases';
import { t } from './words';

function wrongType(expected: string) {
  switch (expected) {
    case 'string':
      return t('fields.type.text');
    case 'int':
      return t('fields.type.wholeNumber');
    case 'array':
      return t('fields.type.list');
    case 'number':
    case 'boolean':
    case 'object':
      return t(`fields.type.${expected}`);
    default:
      return t('fields.invalid');
  }
}

const isBlank = (input: unknown) => input === undefined || input === '';

/** Words a schema's complaint so that it reads well beside its field. */
export function fieldError(issue: z.core.$ZodRawIssue): string {
  if (issue.code !== 'custom' && isBlank(issue.input)) {
    return t('fields.required');
  }
  switch (issue.code) {
    case 'invalid_type':
      return wrongType(issue.expected);
    case 'too_small': {
      const limit = Number(issue.minimum);
      if (issue.origin === 'string') return t('fields.tooShort', { limit });
      if (issue.origin === 'array') return t('fields.tooFew', { limit });
      return t(issue.inclusive ? 'fields.atLeast' : 'fields.above', { limit });
    }
    case 'too_big': {
      const limit = Number(issue.maximum);
      if (issue.origin === 'string') return t('fields.tooLong', { limit });
      if (issue.origin === 'array') return t('fields.tooMany', { limit });
      return t(issue.inclusive ? 'fields.atMost' : 'fields.below', { limit });
    }
    case 'invalid_format':
      if (issue.format === 'email') return t('fields.format.email');
      if (issue.format === 'time') return t('fields.format.time');
      if (issue.format === 'date') return t('fields.format.date');
      return t('fields.invalid');
    case 'invalid_value':
      return t('fields.oneOf', {
        values: listOf(issue.values.map(String), 'or'),
      });
    default:
      return t('fields.invalid');
  }
}

/** Call once at start-up, in the app and on the server. */
export function installFieldErrors() {
  z.config({ customError: fieldError });
}
