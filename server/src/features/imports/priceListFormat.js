import { isDeepStrictEqual } from 'node:util';
import { parseDecimalInput } from '@truckside/domain/decimalInput';
import { normalizeAmount } from '@truckside/domain/money';
import { normalizeSearchText } from '@truckside/domain/search';
import { createPriceListItemSchema } from '../priceListItems/schemas.js';
import { defineColumnRules } from './columns.js';
import { assertWithinLimits, convertRows, createRowReader, parseName, RowError } from './rows.js';

const DECIMAL_COMMA_PATTERN = /,\d{1,2}\D*$/;
// One separator before three digits may mark thousands or decimals.
const SINGLE_SEPARATOR_PATTERN = /^\D*[1-9]\d{0,2}([.,])\d{3}\D*$/;
// A percentage, or two numbers: a space separates thousands only before three digits.
const NON_PRICE_PATTERN = /%|\d\s+(?!\d{3}\b)\d/;
const CURRENCY_CODES = Intl.supportedValuesOf('currency').join('|');
const CURRENCY_PATTERN = new RegExp(`^(${CURRENCY_CODES}|[A-Z]{1,2}\\$)|(${CURRENCY_CODES})$`, 'gi');

function parsePrice(text, hasDecimalCommas) {
  if (text === '') throw new RowError('missing_price');
  const separator = text.match(SINGLE_SEPARATOR_PATTERN)?.[1];
  if (separator === '.' || (separator && hasDecimalCommas)) throw new RowError('ambiguous_price', text);
  const amount = parseDecimalInput(text.replace(CURRENCY_PATTERN, '').replace(/([.,]\d\d)00+$/, '$1'), 2);
  if (amount === null || NON_PRICE_PATTERN.test(text)) throw new RowError('invalid_price', text);
  return normalizeAmount(amount);
}

function readItem(row, hasDecimalCommas) {
  const name = parseName(row.getText('name'));
  if (!row.getBoolean('active', true)) throw new RowError('archived', name);
  const fields = {
    name,
    description: row.getText('description'),
    unitPrice: parsePrice(row.getText('unitPrice'), hasDecimalCommas),
    taxable: row.getBoolean('taxable', true),
  };
  assertWithinLimits(createPriceListItemSchema, fields);
  return fields;
}

// Punctuation counts in an item's name: 1/2" pipe is not 12" pipe.
const getNameKey = ({ name }) => normalizeSearchText(name);

/** @type {import('./formats.js').ImportFormat} */
export const priceListFormat = {
  columnRules: defineColumnRules([
    ['name', '(productservice|product|service|item)?(full)?name|nombre((del?)?(producto|servicio|articulo))?'],
    ['name', 'productservice|product|service|item|producto|servicio|articulo|concepto'],
    ['description', 'salesdescription'],
    [
      'description',
      '(product|service|item)?description|descripcion((del?)?(producto|servicio|articulo))?|details|detalle',
    ],
    ['unitPrice', '(unit|sales?|selling)price(rate)?|precio(unitario|deventa)'],
    ['unitPrice', '(price|rate|precio|tarifa)(each|perunit|porunidad|usd|cad|mxn|eur)?'],
    ['taxable', 'taxable|gravable|imponible'],
    ['taxable', 'tax|taxed|iva|(lleva)?impuesto'],
    ['active', 'active|activo'],
  ]),
  requiredFieldGroups: [['name'], ['unitPrice']],
  repeatableFields: [],

  buildRecords({ rows, columns }, problems) {
    const readRow = createRowReader(columns);
    const priceIndex = columns.findIndex(({ field }) => field === 'unitPrice');
    const hasDecimalCommas = rows.some(({ cells }) => DECIMAL_COMMA_PATTERN.test(cells[priceIndex] ?? ''));
    const records = convertRows(rows, problems, ({ cells }) => ({
      fields: readItem(readRow(cells), hasDecimalCommas),
    }));

    const recordsByName = new Map();
    for (const { rowNumber, fields } of records) {
      const firstFields = recordsByName.get(getNameKey(fields))?.fields;
      if (!firstFields) recordsByName.set(getNameKey(fields), { rowNumber, fields });
      else if (!isDeepStrictEqual(firstFields, { ...fields, name: firstFields.name })) {
        problems.push({ rowNumber, cause: 'repeated_name', value: fields.name });
      }
    }
    return [...recordsByName.values()];
  },

  createMatcher(existingItems) {
    const nameKeys = new Set(existingItems.map(getNameKey));
    return (fields) => nameKeys.has(getNameKey(fields));
  },
};
