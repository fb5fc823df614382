import fc from 'fast-check';
import type { JsonSchema } from './openapi';

const EXTREME_TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', 'a\udfff', '\r\n', '\u202e', '\ufeff', 'İ', '🔧'.repeat(40)],
  ...['%', '%00', '..', '../..', '\\', "'", '"', '<b>', '{}', '__proto__', 'constructor', 'null'],
  ...['-1', '0', '1e999', '9'.repeat(18), '9'.repeat(40), 'x'.repeat(99), 'x'.repeat(20_000)],
  ...['0000-00-00', '0000-01-01', '1900-01-01', '2199-12-31', '9999-12-31', '2027-02-30'],
  ...['1900-01', '2199-12', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59.999999-23:59'],
  ...['+23:59', 'Etc/GMT-14', '00000000-0000-0000-0000-000000000000'],
];
const EXTREME_NUMBERS = [0, -1, 0.5, 5e-324, 2 ** 31 - 1, 2 ** 31, 2 ** 53 - 1, 2 ** 63, 1e308];

export const extremeText = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...EXTREME_TEXTS) },
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
);

const extremeNumber = fc.constantFrom(...EXTREME_NUMBERS);

/** Values that the server accepts, by field name. Other fields get a value of their type. */
type ValidValues = Record<string, unknown>;

/** Most fields are valid, so that the few extreme ones get past validation of the others. */
export function createValueArbitrary(
  schema: JsonSchema,
  validValues: ValidValues,
  fieldName = '',
): fc.Arbitrary<unknown> {
  const validValue =
    fieldName in validValues
      ? fc.constant(validValues[fieldName])
      : createTypedArbitrary(schema, validValues);
  const isNumeric = /number|integer/.test(JSON.stringify(schema.anyOf ?? schema.type ?? null));
  return fc.oneof(
    { weight: 15, arbitrary: validValue },
    { weight: 4, arbitrary: isNumeric ? extremeNumber : extremeText },
    { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 3 }) },
  );
}

function createTypedArbitrary(schema: JsonSchema, validValues: ValidValues): fc.Arbitrary<unknown> {
  if (schema.enum) return fc.constantFrom(...schema.enum);
  const alternatives = Array.isArray(schema.type)
    ? schema.type.map((type) => ({ ...schema, type }))
    : schema.anyOf;
  if (alternatives) {
    return fc.oneof(...alternatives.map((option) => createTypedArbitrary(option, validValues)));
  }

  switch (schema.type) {
    case 'object':
      return createObjectArbitrary(schema, validValues);
    case 'array':
      return fc.array(createValueArbitrary(schema.items ?? {}, validValues), { maxLength: 2 });
    case 'integer':
    case 'number':
      return fc.constantFrom(schema.minimum ?? 1, schema.maximum ?? 1, 1);
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      if (schema.format === 'date') {
        return fc.constantFrom('1900-01-01', '2027-02-28', '2199-12-31');
      }
      return fc.constantFrom('Text', 'a\ud800', 'ß'.repeat(schema.maxLength ?? 10));
  }
}

/** Has the required fields and up to three others. */
function createObjectArbitrary(
  { properties = {}, required = [] }: JsonSchema,
  validValues: ValidValues,
): fc.Arbitrary<unknown> {
  const optionalNames = Object.keys(properties).filter((name) => !required.includes(name));
  const selections = fc.subarray(optionalNames, { maxLength: Math.min(optionalNames.length, 3) });
  return selections.chain((selectedNames) => {
    const fields = [...required, ...selectedNames].map(
      (name) => [name, createValueArbitrary(properties[name] ?? {}, validValues, name)] as const,
    );
    return fc.record(Object.fromEntries(fields));
  });
}

/** Random bytes and damaged JSON or form data, under any content type. */
export const malformedBody = fc.record({
  payload: fc.oneof(
    fc.uint8Array().map((bytes) => Buffer.from(bytes)),
    fc.json().map((json) => json.slice(0, -1)),
    fc.constantFrom(
      'null',
      '[]',
      `${'['.repeat(50_000)}${']'.repeat(50_000)}`,
      'x'.repeat(300_000),
    ),
    fc.constantFrom(
      'pin=1&pin=2',
      'email[]=a&name=%',
      '__proto__=a',
      '&'.repeat(10_000),
      '%PDF-1.7',
    ),
  ),
  contentType: fc.constantFrom(
    'application/json',
    'application/x-www-form-urlencoded',
    'application/pdf',
    'multipart/form-data',
    'text/plain; charset=utf-16',
    ';',
  ),
});
