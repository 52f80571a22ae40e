import fc from 'fast-check';

const DEEP_NESTING_MARKER = 'DEEP_NESTING';

// prettier-ignore
export const INVALID_VALUES = [
  null, true, [], {}, [null], [[]], '', ' ', 'a\0b', '\ud800', '%', "'; --", 'あ'.repeat(3000), '__proto__',
  -1, 0, 0.5, 2 ** 31, 1e308, '9'.repeat(30), 'NaN',
  '2026-02-30', '0000-00-00', '9999-12-31', '25:61', '00000000-0000-0000-0000-000000000000',
  ...[1, 2, 3, 4, 5].map((length) => Buffer.from(JSON.stringify(Array(length).fill('x'))).toString('base64url')),
  DEEP_NESTING_MARKER,
];

/** Serializes `input`. JSON.stringify itself cannot write 20,000 levels of nesting. */
export function serializeInput(input): string {
  return JSON.stringify(input).replaceAll(`"${DEEP_NESTING_MARKER}"`, '['.repeat(20_000) + ']'.repeat(20_000));
}

/** Builds a value that a JSON Schema accepts. `knownValues` supplies values by property name, such as existing ids. */
export function buildExample(schema, knownValues, name = '') {
  if (name in knownValues) return knownValues[name];
  if ('const' in schema) return schema.const;
  if (schema.enum) return schema.enum[0];
  if (schema.anyOf) return buildExample(schema.anyOf[0], knownValues, name);

  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([key, value]) => [key, buildExample(value, knownValues, key)]),
      );
    case 'array':
      return [buildExample(schema.items ?? {}, knownValues, name.replace(/s$/, ''))];
    case 'boolean':
      return true;
    case 'integer':
    case 'number':
      return schema.minimum ?? 1;
    default:
      return /Id$|^id$/.test(name) ? '11111111-1111-4111-8111-111111111111' : '桜川';
  }
}

function listPaths(value) {
  if (typeof value !== 'object' || value === null) return [[]];
  return [[], ...Object.entries(value).flatMap(([key, child]) => listPaths(child).map((path) => [key, ...path]))];
}

function replaceAtPath(value, [key, ...remainingPath], replacement) {
  if (key === undefined) return replacement;
  return Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
    [key]: replaceAtPath(value[key], remainingPath, replacement),
  });
}

/** Returns `count` copies of `example`, each with one part replaced by an invalid value. */
export function generateInvalidInputs(example, count: number, seed: number) {
  const mutations = fc.tuple(fc.constantFrom(...listPaths(example)), fc.constantFrom(...INVALID_VALUES));
  return fc
    .sample(mutations, { numRuns: count, seed, unbiased: true })
    .map(([path, value]) => replaceAtPath(example, path, value));
}
