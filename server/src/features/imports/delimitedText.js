import { MAX_IMPORT_FILE_BYTES } from '@truckside/domain/imports';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { ApiError } from '../../errors.js';
import {
  convertRowsToText,
  createSheetSizeError,
  MAX_FILLED_ROW_COUNT,
  MAX_SHEET_COLUMN_COUNT,
  MAX_SHEET_ROW_COUNT,
} from './cells.js';

// What programs write in English and Spanish locales. With every code page allowed, "Muñoz" is read as "Muńoz".
const ENCODINGS = ['utf-8', 'utf-16', 'utf-16le', 'utf-16be', 'windows-1252'];
const ASCII_UPPER_A = 0x41;
const ASCII_LOWER_Z = 0x7a;
const SEPARATORS = [',', ';', '\t', '|'];
const LINE_BREAK_PATTERN = /\r{0,2}\n|\r/g;
// Fast mode splits the whole text into lines first, even for a preview.
const PARSER_OPTIONS = { newline: '\n', fastMode: false };
// Excel hides this first line, so it has no row number.
const SEPARATOR_HINT_PATTERN = /^sep=.\n/i;
const SEPARATED_CELL_SOURCE = `[^${SEPARATORS.join('')}\r\n]*[${SEPARATORS.join('')}]`;
const WIDE_LINE_PATTERN = new RegExp(`(?:^|[\r\n])(?:${SEPARATED_CELL_SOURCE}){${MAX_SHEET_COLUMN_COUNT}}`);

function decodeText(bytes) {
  // ASCII letters do not distinguish ENCODINGS, and jschardet reads some, such as a leading "BM", as a binary signature.
  const maskedBytes = bytes.map((byte) => (byte >= ASCII_UPPER_A && byte <= ASCII_LOWER_Z ? ASCII_UPPER_A : byte));
  const { encoding } = chardet.detect(maskedBytes, { includeEncodings: ENCODINGS, maxBytes: MAX_IMPORT_FILE_BYTES });
  return iconv.decode(bytes, encoding);
}

/** Scans `text` without splitting it, because millions of lines or cells take hundreds of megabytes. */
function assertTextSize(text) {
  const lineBreakPattern = new RegExp(LINE_BREAK_PATTERN);
  let lineCount = 1;
  while (lineBreakPattern.test(text)) lineCount += 1;
  if (lineCount > MAX_SHEET_ROW_COUNT || WIDE_LINE_PATTERN.test(text)) throw createSheetSizeError();
}

function parseRows(text, delimiter) {
  const rows = [];
  let filledRowCount = 0;
  function addRow({ data: cells, errors }) {
    rows.push(cells);
    if (errors.length > 0) {
      const fields = { rowNumber: String(rows.length) };
      throw new ApiError(422, 'import_broken_quote', `Row ${fields.rowNumber} has an unbalanced quote`, { fields });
    }
    if (cells.some((cell) => cell.trim())) filledRowCount += 1;
    if (filledRowCount > MAX_FILLED_ROW_COUNT) throw createSheetSizeError();
  }
  Papa.parse(text, { ...PARSER_OPTIONS, delimiter, step: addRow });
  return rows;
}

export function readDelimitedText(bytes, { searchedRowCount, scoreRows }) {
  const decodedText = decodeText(bytes);
  assertTextSize(decodedText);
  const text = decodedText.replace(LINE_BREAK_PATTERN, '\n').replace(SEPARATOR_HINT_PATTERN, '');
  const parseTopRows = (delimiter) =>
    Papa.parse(text, { ...PARSER_OPTIONS, delimiter, preview: searchedRowCount }).data;
  // Papa's own guess is misled by a title line, so the separator is the one that yields the most known column names.
  const scores = SEPARATORS.map((delimiter) => scoreRows(parseTopRows(delimiter)));
  const separator = SEPARATORS[scores.indexOf(Math.max(...scores))];
  return { name: null, rows: convertRowsToText(parseRows(text, separator)) };
}
