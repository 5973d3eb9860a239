import { MAX_IMPORT_ROW_COUNT } from '@truckside/domain/imports';
import { ApiError } from '../../errors.js';

// An export may be padded with empty cells up to Excel's limits, and its last line break adds a row.
export const MAX_SHEET_ROW_COUNT = 1_048_576 + 1;
export const MAX_SHEET_COLUMN_COUNT = 16_384;
// Titles, repeated headers and footers have values too, but do not count as imported rows.
export const MAX_FILLED_ROW_COUNT = 2 * MAX_IMPORT_ROW_COUNT;
const SPREADSHEET_PRECISION = 15;
const INVISIBLE_CHARACTER_PATTERN = /(?!\s)\p{Cc}|[\u200b\u202a-\u202e\ufeff]/gu;
// Exports write ="07601" so that Excel keeps the leading zero.
const TEXT_FORMULA_PATTERN = /^\s*="(.*)"\s*$/s;

function convertCellToText(value) {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  // A formula's result has binary noise past the digits that a spreadsheet shows.
  if (typeof value === 'number') return String(Number(value.toPrecision(SPREADSHEET_PRECISION)));
  return String(value ?? '')
    .toWellFormed()
    .normalize()
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(TEXT_FORMULA_PATTERN, '$1')
    .replace(/[^\S\n]+/g, ' ')
    .trim();
}

export function createSheetSizeError() {
  const limits = `${MAX_SHEET_ROW_COUNT} rows, ${MAX_FILLED_ROW_COUNT} rows with values or ${MAX_SHEET_COLUMN_COUNT} columns`;
  return new ApiError(413, 'import_too_large', `The sheet exceeds ${limits}`);
}

/** Converting millions of cells takes seconds, so a sheet that is far past the import limits is refused first. */
export function convertRowsToText(rows) {
  if (rows.length > MAX_SHEET_ROW_COUNT || rows.some((row) => row.length > MAX_SHEET_COLUMN_COUNT))
    throw createSheetSizeError();
  return rows.map((row) => row.map(convertCellToText));
}
