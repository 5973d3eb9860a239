import { ApiError } from '../../errors.js';
import { findColumnErrors, matchColumns } from './columns.js';
import { IMPORT_FORMATS, partitionRecords } from './formats.js';
import { readTable } from './table.js';

const MAX_EXCERPT_LENGTH = 80;

const getExcerpt = (text = '') => text.slice(0, MAX_EXCERPT_LENGTH).toWellFormed();

async function parseFile({ importType, bytes, sheetName, columnFields, country, existingRecords }) {
  const format = IMPORT_FORMATS[importType];
  const { headers, rows, ...sheetReport } = await readTable(bytes, format.columnRules, sheetName);
  const columns = matchColumns({ headers, rows }, format, columnFields);
  const columnErrors = findColumnErrors(columns, format);
  const problems = [];
  const records = columnErrors.length > 0 ? [] : format.buildRecords({ rows, columns, country }, problems);
  const findExample = (index) => rows.find(({ cells }) => cells[index])?.cells[index];
  return {
    ...sheetReport,
    columns: columns.map(({ index, header, field }) => ({
      header: getExcerpt(header),
      example: getExcerpt(findExample(index)),
      field,
    })),
    columnErrors,
    ...partitionRecords(importType, records, existingRecords),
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
