import { MAX_IMPORT_COLUMN_COUNT, MAX_IMPORT_ROW_COUNT } from '@truckside/domain/imports';
import { ApiError, createValidationError } from '../../errors.js';
import { findColumnRule } from './columns.js';
import { readSheets } from './sheets.js';

const SEARCHED_ROW_COUNT = 50;
const TOTAL_PATTERN = /^(grand )?total(s|es)?(:[ \d,.]*)?$/i;
const TIMESTAMP_PATTERN = /\b\d{4}\b.{1,10}\d:\d\d/;

/** The header is the first of the top rows with the most known column names; `score` is their count. */
function findHeader(rows, columnRules) {
  const isKnownHeader = (cell) => findColumnRule(cell, columnRules);
  const scoreRow = (cells) => cells.slice(0, MAX_IMPORT_COLUMN_COUNT).filter(isKnownHeader).length;
  const scores = rows.slice(0, SEARCHED_ROW_COUNT).map(scoreRow);
  const score = Math.max(0, ...scores);
  return { score, headerIndex: scores.indexOf(score) };
}

/** Reports end with a total or with the time of the export. */
function isFooterRow({ cells }) {
  const [firstText, ...otherTexts] = cells.filter(Boolean);
  return TOTAL_PATTERN.test(firstText) || (otherTexts.length === 0 && TIMESTAMP_PATTERN.test(firstText));
}

/** Returns the rows below the header, without footers, empty rows and repeats of the header. */
function getDataRows({ rows, headerIndex }) {
  const hasData = ({ cells }) => cells.some((text, index) => text !== '' && text !== rows[headerIndex][index]);
  const filledRows = rows
    .map((cells, index) => ({ cells, rowNumber: index + 1 }))
    .slice(headerIndex + 1)
    .filter(hasData);
  return filledRows.slice(0, filledRows.findLastIndex((row) => !isFooterRow(row)) + 1);
}

/** Returns the sheets that have a header and data, ordered by their count of known column names, highest first. */
function findCandidateSheets(sheets, columnRules) {
  if (!sheets.some(({ rows }) => rows.some((cells) => cells.some(Boolean)))) {
    throw new ApiError(422, 'import_empty', 'The file has no cell with a value');
  }
  const candidates = sheets
    .map((sheet) => ({ ...sheet, ...findHeader(sheet.rows, columnRules) }))
    .filter(({ score }) => score > 0);
  if (candidates.length === 0) {
    const message = `None of the first ${SEARCHED_ROW_COUNT} rows has a known column name`;
    throw new ApiError(422, 'import_header_missing', message);
  }
  const filledSheets = candidates
    .map((sheet) => ({ ...sheet, dataRows: getDataRows(sheet) }))
    .filter(({ dataRows }) => dataRows.length > 0);
  if (filledSheets.length === 0) throw new ApiError(422, 'import_empty', 'The file has no row below its header');
  return filledSheets.sort((first, second) => second.score - first.score);
}

/** Returns the header and data rows of the sheet `sheetName`, by default the one with the most known column names. */
export async function readTable(bytes, columnRules, sheetName) {
  const scoreRows = (rows) => findHeader(rows, columnRules).score;
  const sheets = await readSheets(bytes, { searchedRowCount: SEARCHED_ROW_COUNT, scoreRows });
  const candidates = findCandidateSheets(sheets, columnRules);
  const sheetNames = candidates.map(({ name }) => name).filter(Boolean);
  const sheet = sheetName ? candidates.find(({ name }) => name === sheetName) : candidates[0];
  if (!sheet) throw createValidationError({ sheetName: `Expected one of [${sheetNames}]; received "${sheetName}"` });

  const headers = sheet.rows[sheet.headerIndex];
  const rows = sheet.dataRows;
  if (rows.length > MAX_IMPORT_ROW_COUNT || headers.length > MAX_IMPORT_COLUMN_COUNT) {
    const message = `The file has ${rows.length} rows and ${headers.length} columns; expected at most ${MAX_IMPORT_ROW_COUNT} and ${MAX_IMPORT_COLUMN_COUNT}`;
    throw new ApiError(413, 'import_too_large', message);
  }
  return { sheetNames, sheetName: sheet.name, headers, rows };
}
