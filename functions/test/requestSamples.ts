import fc from 'fast-check';
import { z } from 'zod';
import { SPECIAL_TEXT } from '../../packages/domain/test/tripFixtures';

/** Tests store a place, a member, a post and a conversation under this id, so that handlers get past `not_found`. */
export const STORED_ID = '00000000-0000-4000-8000-000000000001';

const CANDIDATE_COUNT = 400;
const MAX_SAMPLE_TEXT_LENGTH = 3_000;

/** Extreme or special values, with at least one for each format that a contract requires. */
const STRINGS = [
  ...[
    '',
    ' ',
    'a0',
    'constructor',
    '__proto__',
    '../a/b',
    '\u0000\u202e%s{{x}}',
    'half \ud83d pair',
    SPECIAL_TEXT,
  ],
  ...['00000000-0000-4000-8000-000000000002', 'x'.repeat(43), 'x'.repeat(128), 'parent@kinroam.test'],
  ...['2000-01-01', '2030-06-10', '2030-06-11', '2099-12-31', '00:00', '23:59', 'posts/a', 'users/a/trips'],
];

function createStringArbitrary({ minLength = 0, maxLength, pattern, allOf = [] }) {
  const patterns = [pattern, ...allOf.map((part) => part.pattern)].filter(Boolean);
  const isAllowed = (text) =>
    text.length >= minLength &&
    text.length <= (maxLength ?? Infinity) &&
    patterns.every((source) => new RegExp(source).test(text));
  const longestText = 'é'.repeat(Math.min(maxLength ?? 0, MAX_SAMPLE_TEXT_LENGTH));
  const text = fc.constantFrom(...[...STRINGS, longestText].filter(isAllowed));
  return pattern && isAllowed(STORED_ID)
    ? fc.oneof({ arbitrary: fc.constant(STORED_ID), weight: 2 }, text)
    : text;
}

function createNumberArbitrary({ minimum = -Number.MAX_VALUE, maximum = Number.MAX_VALUE }) {
  const values = [minimum, maximum, 0, 1, 5, 38, -122];
  return fc.constantFrom(...values.filter((value) => value >= minimum && value <= maximum));
}

function createObjectArbitrary({ properties = {}, propertyNames, additionalProperties }) {
  if (propertyNames)
    return fc.dictionary(createArbitrary(propertyNames), createArbitrary(additionalProperties));
  const entries = Object.entries(properties).map(([key, schema]) => [key, createArbitrary(schema)]);
  return fc.record(Object.fromEntries(entries));
}

function createArbitrary(schema) {
  const options = schema.anyOf ?? schema.oneOf;
  if (options) return fc.oneof(...options.map(createArbitrary));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if ('const' in schema) return fc.constant(schema.const);
  if (Array.isArray(schema.type))
    return fc.oneof(...schema.type.map((type) => createArbitrary({ ...schema, type })));
  switch (schema.type) {
    case 'string':
      return createStringArbitrary(schema);
    case 'integer':
    case 'number':
      return createNumberArbitrary(schema);
    case 'boolean':
      return fc.boolean();
    case 'array': {
      const { items, minItems = 0, maxItems } = schema;
      return fc.array(createArbitrary(items), {
        minLength: minItems,
        maxLength: Math.min(maxItems, minItems + 2),
      });
    }
    case 'object':
      return createObjectArbitrary(schema);
    default:
      return fc.constant(null);
  }
}

/** Up to `count` distinct, seeded requests that satisfy the contract with values at its limits. */
export function sampleRequests({ name, request }, count) {
  const candidates = fc.sample(createArbitrary(z.toJSONSchema(request, { io: 'input' })), CANDIDATE_COUNT);
  const texts = candidates
    .filter((data) => request.safeParse(data).success)
    .map((data) => JSON.stringify(data));
  if (texts.length === 0)
    throw new Error(`No sample satisfies ${name}. Add a value of its format to STRINGS.`);
  return [...new Set(texts)].slice(0, count).map((text) => JSON.parse(text));
}

/** Every value in `request`, itself included, with a function that returns a copy in which it is replaced. */
export function listFields(request, path = 'request') {
  const field = { path, value: request, replaceWith: (replacement) => replacement };
  if (typeof request !== 'object' || request === null) return [field];
  const nestedFields = Object.entries(request).flatMap(([key, child]) =>
    listFields(child, `${path}.${key}`).map((nestedField) => ({
      ...nestedField,
      replaceWith: (replacement) =>
        Object.assign(structuredClone(request), { [key]: nestedField.replaceWith(replacement) }),
    })),
  );
  return [field, ...nestedFields];
}
