import { t } from '@chalkweek/contract/words';
import type { FastifySchemaCompiler, FastifySerializerCompiler } from 'fastify';
import * as z from 'zod';
import { invalidFields } from './refusal';

const MOST_FIELDS = 50;
// Deeper than any schema reads, so nothing below is ever stored.
const DEEPEST = 16;

/** PostgreSQL stores neither a NUL nor half of a surrogate pair. */
const isUnstorable = (text: string) =>
  text.includes('\0') || /\p{Surrogate}/u.test(text);

function pathToUnstorableText(value: unknown, depth = 0): string[] | null {
  if (typeof value === 'string') return isUnstorable(value) ? [] : null;
  if (typeof value !== 'object' || value === null) return null;
  if (depth === DEEPEST || ArrayBuffer.isView(value)) return null;
  for (const [key, child] of Array.isArray(value)
    ? value.entries()
    : Object.entries(value)) {
    const path = pathToUnstorableText(child, depth + 1);
    if (path) return [String(key), ...path];
  }
  return null;
}

function firstMessages(issues: z.core.$ZodIssue[]) {
  const fields: Record<string, string> = {};
  for (const { path, message } of issues.slice(0, MOST_FIELDS)) {
    fields[path.join('.')] ??= message;
  }
  return fields;
}

export const compileValidator: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  input => {
    const path = pathToUnstorableText(input);
    if (path)
      return {
        error: invalidFields({ [path.join('.')]: t('server.unstorableText') }),
      };
    const { data, error } = schema.safeParse(input);
    return error
      ? { error: invalidFields(firstMessages(error.issues)) }
      : { value: data };
  };

/** Parsing drops whatever the contract does not name, so a whole row is safe to return. */
export const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({
  schema,
}) => {
  let compiled: z.ZodType | undefined;
  return reply => {
    compiled ??= z.compile(schema);
    return JSON.stringify(compiled.parse(reply));
  };
};
