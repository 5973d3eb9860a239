import { getComparisonKey } from '@truckside/domain/search';
import { createValidationError } from '../../errors.js';

/**
 * @typedef {{ field: string, pattern: RegExp, cellPattern?: RegExp, rank: number }} ColumnRule A lower rank is preferred.
 * @typedef {{ index: number, header: string, field: string | null, rank: number }} Column
 */

/**
 * Each entry is a field, a pattern for the whole comparison key of a header, and optionally a pattern that one of the
 * column's cells must match. Earlier entries are preferred.
 */
export function defineColumnRules(entries) {
  return entries.map(([field, source, cellPattern], rank) => ({
    field,
    rank,
    pattern: new RegExp(`^(${source})$`),
    cellPattern,
  }));
}

export function findColumnRule(header, columnRules, hasMatchingCell = () => false) {
  const key = getComparisonKey(header);
  return columnRules.find(
    ({ pattern, cellPattern }) => pattern.test(key) && (!cellPattern || hasMatchingCell(cellPattern)),
  );
}

/**
 * @param {(string | null)[]} [correctedFields] The user's field for each column, which replaces matching by name.
 * @returns {Column[]}
 */
export function matchColumns({ headers, rows }, { columnRules, repeatableFields }, correctedFields) {
  const columns = headers.map((header, index) => {
    const hasMatchingCell = (cellPattern) => rows.some(({ cells }) => cellPattern.test(cells[index] ?? ''));
    const { field = null, rank = columnRules.length } = findColumnRule(header, columnRules, hasMatchingCell) ?? {};
    return { index, header, field, rank };
  });
  if (correctedFields) {
    if (correctedFields.length !== headers.length) {
      throw createValidationError({
        columnFields: `Expected ${headers.length} entries; received ${correctedFields.length}`,
      });
    }
    return columns.map((column) => ({ ...column, field: correctedFields[column.index] }));
  }
  const isOutranked = ({ field, rank }) =>
    !repeatableFields.includes(field) && columns.some((other) => other.field === field && other.rank < rank);
  return columns.map((column) => (isOutranked(column) ? { ...column, field: null } : column));
}

/** Returns `{ field, cause }` for each required field with no column, and each single-valued field with several. */
export function findColumnErrors(columns, { requiredFieldGroups, repeatableFields }) {
  const fields = columns.map((column) => column.field).filter(Boolean);
  const missingGroups = requiredFieldGroups.filter((group) => !group.some((field) => fields.includes(field)));
  const repeatedFields = fields.filter(
    (field, index) => fields.indexOf(field) < index && !repeatableFields.includes(field),
  );
  return [
    ...missingGroups.map(([field]) => ({ field, cause: 'missing' })),
    ...[...new Set(repeatedFields)].map((field) => ({ field, cause: 'repeated' })),
  ];
}
