import { MAX_IMPORT_COLUMN_COUNT, MAX_IMPORT_ROW_COUNT } from '@truckside/domain/imports';
import { ApiError } from '../../errors.js';
import { findColumnRule } from './columns.js';
import { readSheets } from './sheets.js';

const SEARCHED_ROW_COUNT = 50;
const TOTAL_PATTERN = /^(grand )?total(s|es)?:?$/i;
const TIMESTAMP_PATTERN = /\b\d{4}\b.{1,10}\d:\d\d/;

/** The header is the first of the top rows with the most known column names; `score` is their count. */
function findHeader(rows, columnRules) {
  const isKnownHeader = (cell) => findColumnRule(cell, columnRules);
  const scoreRow = (cells) => cells.slice(0, MAX_IMPORT_COLUMN_COUNT).filter(isKnownHeader).length;
  const scores = rows.slice(0, SEARCHED_ROW_COUNT).map(scoreRow);
  const score = Math.max(0, ...scores);
  return { score, headerIndex: scores.indexOf(score) };
}

function selectSheet(sheets, columnRules) {
  const candidates = sheets.map((sheet) => ({ ...sheet, ...findHeader(sheet.rows, columnRules) }));
  // One known word in a sheet of notes does not compete with a sheet that has a real header.
  const minScore = candidates.some(({ score }) => score > 1) ? 2 : 1;
  const matches = candidates.filter(({ score }) => score >= minScore);
  if (matches.length === 0) {
    throw new ApiError(
      422,
      'import_header_missing',
      `None of the first ${SEARCHED_ROW_COUNT} rows has a known column name`,
    );
  }
  if (matches.length > 1) {
    const sheetNames = matches.map(({ name }) => name).join(', ');
    const message = `The sheets ${sheetNames} have known column names; expected one such sheet`;
    throw new ApiError(422, 'import_multiple_sheets', message, { fields: { sheetNames } });
  }
  return matches[0];
}

/** Reports end with a total or with the time of the export. */
function isFooterRow({ cells }) {
  const [firstText, ...otherTexts] = cells.filter(Boolean);
  return TOTAL_PATTERN.test(firstText) || (otherTexts.length === 0 && TIMESTAMP_PATTERN.test(firstText));
}

/** Returns the file's header and data rows, without titles, footers, empty rows and repeats of the header. */
export async function readTable(bytes, columnRules) {
  const scoreRows = (rows) => findHeader(rows, columnRules).score;
  const sheet = selectSheet(await readSheets(bytes, { searchedRowCount: SEARCHED_ROW_COUNT, scoreRows }), columnRules);
  if (sheet.brokenQuoteRowNumber) {
    const rowNumber = String(sheet.brokenQuoteRowNumber);
    throw new ApiError(422, 'import_broken_quote', `Row ${rowNumber} has an unbalanced quote`, {
      fields: { rowNumber },
    });
  }

  const headers = sheet.rows[sheet.headerIndex];
  const headerRowNumber = sheet.headerIndex + 1;
  const hasData = (cells) => cells.some((text, index) => text !== '' && text !== headers[index]);
  const filledRows = sheet.rows
    .map((cells, index) => ({ cells, rowNumber: index + 1 }))
    .filter(({ cells, rowNumber }) => rowNumber > headerRowNumber && hasData(cells));
  const rows = filledRows.slice(0, filledRows.findLastIndex((row) => !isFooterRow(row)) + 1);
  if (rows.length > MAX_IMPORT_ROW_COUNT || headers.length > MAX_IMPORT_COLUMN_COUNT) {
    const message = `The file has ${rows.length} rows and ${headers.length} columns; expected at most ${MAX_IMPORT_ROW_COUNT} and ${MAX_IMPORT_COLUMN_COUNT}`;
    throw new ApiError(413, 'import_too_large', message);
  }
  return { headers, headerRowNumber, rows };
}
