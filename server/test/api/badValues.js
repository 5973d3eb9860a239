import { crc32 } from 'node:zlib';
import fc from 'fast-check';
import { getValue, replaceValue } from './operations.js';

const VALUES_PER_FIELD = Number(process.env.BAD_VALUES_PER_FIELD ?? 1);
// A wrong type stops at the schema, so most of a larger sample has the right type.
const WRONG_TYPES_PER_FIELD = Math.ceil(VALUES_PER_FIELD / 3);

const WRONG_TYPES = [undefined, null, true, 7, 'text', [], [null], [[[]]], {}, { toString: null, length: 1e9 }];
const TEXTS = [
  '',
  ' ',
  'a\0b',
  '\ud800',
  '%_\\',
  "'; select 1; --",
  '__proto__',
  'constructor',
  '\u0301',
  '😀\u202e\r\n',
  '{{name}} $t(x) $&',
  'x'.repeat(10_001),
];
const NUMBERS = [
  0,
  -1,
  0.5,
  32_768,
  2 ** 31 - 1,
  2 ** 31,
  Number.MAX_SAFE_INTEGER,
  Number.MIN_SAFE_INTEGER,
  1e308,
  5e-324,
];
const DECIMALS = [
  '0',
  '-0',
  '1',
  '0.01',
  '1e9',
  'NaN',
  '.',
  '٣',
  '999',
  '999999',
  '9999999999.99',
  '-9999999999.99',
  '9'.repeat(400),
];
const DATES = ['0000-01-01', '1969-12-31', '1970-01-01', '2027-02-29', '2200-12-31', '9999-12-31'];
const INSTANTS = [
  '1970-01-01T00:00:00+23:59',
  '2200-12-31T23:59:59.999999-23:59',
  '2027-03-01T24:00:00Z',
  ...DATES.map((date) => `${date}T00:00:00Z`),
  '2200-12-31T23:59:59.999Z',
];
const IDS = ['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-4FFF-BFFF-FFFFFFFFFFFF'];
const HEADER_NAMES = [
  'Authorization',
  'Idempotency-Key',
  'Content-Type',
  'Content-Length',
  'Accept-Encoding',
  'Accept-Language',
];
const HEADER_VALUES = ['', 'ÿ\t%00', '-1', 'Bearer ÿ', 'multipart/form-data', 'es;q=;,', 'x'.repeat(8_000)];

function listStringValues({ format, pattern, maxLength, enum: options }, recordIds) {
  const formatValues = options ?? { date: DATES, 'date-time': INSTANTS, uuid: [...IDS, ...recordIds] }[format];
  if (formatValues) return [...formatValues, '', 'a\0b', 'constructor'];
  if (pattern || !maxLength) return [...TEXTS, ...DECIMALS];
  // Distinct 3-byte characters do not compress, so this text can exceed the size limit of an index entry.
  const codePoints = Array.from({ length: maxLength }, (_, index) => 0xac00 + ((index * 7_919) % 11_000));
  return [...TEXTS, String.fromCodePoint(...codePoints)];
}

function listTypedValues(schema, validValue, recordIds) {
  const [type] = [schema.type].flat();
  if (type === 'string') return listStringValues(schema, recordIds);
  if (type === 'integer' || type === 'number') return [...NUMBERS, schema.minimum, schema.maximum];
  if (type !== 'array') return [];
  const item = validValue?.[0] ?? recordIds[0];
  return [2, schema.maxItems, schema.maxItems + 1].map((length) => Array.from({ length }, () => item));
}

function sampleValues(values, seedText, maxCount) {
  const length = Math.min(values.length, maxCount);
  const arbitrary = fc.subarray(values, { minLength: length, maxLength: length });
  return fc.sample(arbitrary, { seed: crc32(seedText), numRuns: 1 })[0];
}

/**
 * Returns copies of `validInput` as `{ input, description }`. In each, one field is malformed or at an edge of its range.
 *
 * @param {{ keyPath: unknown[], schema: object }[]} fields
 * @param {object} options
 * @param {string} options.seedText Seeds the choice of values, so that a new route changes no other route's sample.
 * @param {string[]} [options.recordIds] Existing ids, which are duplicates or of the wrong kind for most fields.
 */
export function listBadInputs(validInput, fields, { seedText, recordIds = [] }) {
  return fields.flatMap(({ keyPath, schema }) => {
    const fieldName = keyPath.join('.');
    const typedValues = listTypedValues(schema, getValue(validInput, keyPath), recordIds);
    const values = [
      ...sampleValues(typedValues, seedText + fieldName, VALUES_PER_FIELD),
      ...sampleValues(WRONG_TYPES, seedText + fieldName, WRONG_TYPES_PER_FIELD),
    ];
    return values.map((value) => ({
      input: replaceValue(validInput, keyPath, value),
      description: `${fieldName} = ${JSON.stringify(value)}`.slice(0, 120),
    }));
  });
}

export function listBadHeaders() {
  return HEADER_NAMES.flatMap((name) => HEADER_VALUES.map((value) => ({ [name]: value })));
}

/** Returns the schema of an input that openapi.json does not describe. */
export function inferSchema(value) {
  if (Array.isArray(value)) return { type: 'array', items: inferSchema(value[0]) };
  if (Buffer.isBuffer(value)) return { type: 'string' };
  if (typeof value !== 'object') return { type: typeof value };
  const properties = Object.entries(value ?? {}).map(([name, child]) => [name, inferSchema(child)]);
  return { type: 'object', properties: Object.fromEntries(properties) };
}
