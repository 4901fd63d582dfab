import * as z from 'zod';

type Shape = z.core.JSONSchema.JSONSchema;

const nested = (depth: number): unknown => (depth ? [nested(depth - 1)] : 0);

const ANY_KIND = [undefined, null, true, 1, 'x', [], {}, nested(500)];
const TEXTS = [
  '',
  ' ',
  'a\0',
  'a\ud800',
  '\'"\\%_;{$1}',
  '$t(server.fault) {{count}}',
  '__proto__',
  'constructor',
  '王'.repeat(64),
  'x'.repeat(10_000),
];
const DATES = [
  '0000-01-01',
  '2000-01-01',
  '2130-02-30',
  '2199-12-31',
  '9999-12-31',
];
const NUMBERS = [-1, 0, 0.5, 2 ** 15, 2 ** 31, 2 ** 53 - 1, 1e308];

const AWKWARD: Record<string, unknown[]> = {
  string: TEXTS,
  integer: NUMBERS,
  number: NUMBERS,
  date: DATES,
  'date-time': DATES.map(date => `${date}T23:59:59.999999999Z`),
  uuid: ['00000000-0000-0000-0000-000000000000'],
};

const formsOf = (shape: Shape): Shape[] =>
  (shape.anyOf ?? shape.allOf ?? shape.oneOf)?.flatMap(formsOf) ?? [shape];

/** Stands in for an optional part, so that the fields inside it are reached. */
function sampleOf(shape: Shape): unknown {
  const { type, required = [], properties, minimum } = formsOf(shape)[0];
  if (type === 'array') return [];
  if (type !== 'object') return shape.enum?.[0] ?? minimum ?? 'x';
  return Object.fromEntries(
    required.map(key => [key, sampleOf(properties[key])]),
  );
}

function* spoilt(shape: Shape, good = sampleOf(shape)): Generator<unknown> {
  yield* ANY_KIND;
  for (const { type, format, maximum, properties, items } of formsOf(shape)) {
    yield* AWKWARD[type] ?? [];
    yield* AWKWARD[format] ?? [];
    if (maximum) yield maximum;
    for (const [key, field] of Object.entries(properties ?? {})) {
      for (const value of spoilt(field, good?.[key]))
        yield { ...good, [key]: value };
    }
    if (items) {
      const [first = sampleOf(items), ...rest] = good ?? [];
      yield [first, first];
      for (const value of spoilt(items, first)) yield [value, ...rest];
    }
  }
}

/** Copies of a good value, in each of which one field that the schema names is awkward. */
export const spoil = (schema: z.ZodType, good: unknown) => [
  ...spoilt(
    z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }),
    good,
  ),
];
