import { ApiError } from '../../errors.js';
import { clientFormat } from './clientFormat.js';
import { findColumnErrors, matchColumns } from './columns.js';
import { priceListFormat } from './priceListFormat.js';
import { readTable } from './table.js';

/**
 * @typedef {object} ImportFormat
 * @property {import('./columns.js').ColumnRule[]} columnRules
 * @property {string[][]} requiredFieldGroups One field of each group must have a column.
 * @property {string[]} repeatableFields May have several columns.
 * @property {(table: object, problems: object[]) => { rowNumber: number, fields: object }[]} buildRecords
 * @property {(existingRecords: object[]) => (fields: object) => boolean} createMatcher Recognizes an existing record.
 */

const MAX_EXCERPT_LENGTH = 80;

export const IMPORT_FORMATS = { clients: clientFormat, 'price-list-items': priceListFormat };

const getExcerpt = (text = '') => text.slice(0, MAX_EXCERPT_LENGTH).toWellFormed();

async function parseFile({ importType, bytes, columnFields, country }) {
  const format = IMPORT_FORMATS[importType];
  const { headers, headerRowNumber, rows } = await readTable(bytes, format.columnRules);
  const columns = matchColumns(headers, format, columnFields);
  const columnErrors = findColumnErrors(columns, format);
  const problems = [];
  const records = columnErrors.length > 0 ? [] : format.buildRecords({ rows, columns, country }, problems);
  const findExample = (index) => rows.find(({ cells }) => cells[index])?.cells[index];
  return {
    headerRowNumber,
    columns: columns.map(({ index, header, field }) => ({
      header: getExcerpt(header),
      example: getExcerpt(findExample(index)),
      field,
    })),
    columnErrors,
    records,
    problems: problems
      .map((problem) => ({ ...problem, value: getExcerpt(problem.value) }))
      .sort((first, second) => first.rowNumber - second.rowNumber),
  };
}

/** The worker thread's task. An ApiError is returned as `refusal`, because a thrown one loses its class in transfer. */
export default async function runParseTask(task) {
  try {
    return { parsedFile: await parseFile(task) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const { status, code, message, fields } = error;
    return { refusal: { status, code, message, fields } };
  }
}
