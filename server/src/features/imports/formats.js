import { groupByKey } from '@truckside/domain/collections';
import { clientFormat } from './clientFormat.js';
import { priceListFormat } from './priceListFormat.js';

/**
 * @typedef {object} ImportFormat
 * @property {import('./columns.js').ColumnRule[]} columnRules
 * @property {string[][]} requiredFieldGroups One field of each group must have a column.
 * @property {string[]} repeatableFields May have several columns.
 * @property {(table: object, problems: object[]) => { rowNumber: number, fields: object }[]} buildRecords
 * @property {(existingRecords: object[]) => (fields: object) => boolean} createMatcher Recognizes an existing record.
 */

export const IMPORT_FORMATS = { clients: clientFormat, 'price-list-items': priceListFormat };

/** Splits a file's `records` into `existing`, which match one of `existingRecords`, and `added`. */
export function partitionRecords(importType, records, existingRecords) {
  const isExisting = IMPORT_FORMATS[importType].createMatcher(existingRecords);
  const groups = groupByKey(records, ({ fields }) => isExisting(fields));
  return { added: groups.get(false) ?? [], existing: groups.get(true) ?? [] };
}
