import { MAX_IMPORT_FILE_BYTES, MAX_IMPORT_ROW_COUNT } from '@truckside/domain/imports';
import { unzipSync } from 'fflate';
import { fileTypeFromBuffer } from 'file-type';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import readExcelFile from 'read-excel-file/universal';
import { ApiError } from '../../errors.js';

/** @typedef {{ rows: string[][], name: string | null }} Sheet Delimited text has no name. */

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
// file-type reports a large workbook as a plain ZIP when its content types are in a late entry.
const WORKBOOK_EXTENSIONS = ['xlsx', 'xlsm', 'zip'];
// The types that a list may arrive in. Other signatures are ignored, because some match the first bytes of text.
const UNSUPPORTED_EXTENSIONS = ['cfb', 'docx', 'heic', 'jpg', 'numbers', 'ods', 'pdf', 'png', 'rtf', 'vcf'];
const MAX_UNPACKED_BYTES = 100_000_000;
// An export may be padded with empty cells up to Excel's limits, and its last line break adds a row.
const MAX_SHEET_ROW_COUNT = 1_048_576 + 1;
const MAX_SHEET_COLUMN_COUNT = 16_384;
const SEPARATED_CELL_SOURCE = `[^${SEPARATORS.join('')}\r\n]*[${SEPARATORS.join('')}]`;
const WIDE_LINE_PATTERN = new RegExp(`(?:^|[\r\n])(?:${SEPARATED_CELL_SOURCE}){${MAX_SHEET_COLUMN_COUNT}}`);
// Titles, repeated headers and footers have values too, but do not count as imported rows.
const MAX_FILLED_ROW_COUNT = 2 * MAX_IMPORT_ROW_COUNT;
const SPREADSHEET_PRECISION = 15;

function convertCellToText(value) {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  // A formula's result has binary noise past the digits that a spreadsheet shows.
  if (typeof value === 'number') return String(Number(value.toPrecision(SPREADSHEET_PRECISION)));
  return String(value ?? '')
    .toWellFormed()
    .normalize()
    .replace(/(?!\s)\p{Cc}|[\u200b\u202a-\u202e\ufeff]/gu, '')
    .replace(/^\s*="(.*)"\s*$/s, '$1')
    .replace(/[^\S\n]+/g, ' ')
    .trim();
}

function createSheetSizeError() {
  const limits = `${MAX_SHEET_ROW_COUNT} rows, ${MAX_FILLED_ROW_COUNT} rows with values or ${MAX_SHEET_COLUMN_COUNT} columns`;
  return new ApiError(413, 'import_too_large', `The sheet exceeds ${limits}`);
}

/** Converting millions of cells takes seconds, so a sheet that is far past the import limits is refused first. */
function convertRowsToText(rows) {
  if (rows.length > MAX_SHEET_ROW_COUNT || rows.some((row) => row.length > MAX_SHEET_COLUMN_COUNT))
    throw createSheetSizeError();
  return rows.map((row) => row.map(convertCellToText));
}

function assertSupportedType(extension) {
  if (!UNSUPPORTED_EXTENSIONS.includes(extension)) return;
  // An .xls file and a password-protected XLSX file are both compound files.
  const code = extension === 'cfb' ? 'import_legacy_workbook' : 'import_unsupported_type';
  const fields = { fileType: extension.toUpperCase() };
  throw new ApiError(422, code, `The file type is ${extension}; expected CSV or XLSX`, { fields });
}

/** The reader unpacks each entry into a buffer of its declared size, so the declared sizes bound its memory. */
function assertUnpackedSize(bytes) {
  let unpackedBytes = 0;
  function addEntrySize({ originalSize, size }) {
    unpackedBytes += Math.max(originalSize, size);
    return false;
  }
  unzipSync(bytes, { filter: addEntrySize });
  if (unpackedBytes > MAX_UNPACKED_BYTES) {
    throw new ApiError(
      413,
      'import_too_large',
      `The workbook unpacks to ${unpackedBytes} bytes; expected at most ${MAX_UNPACKED_BYTES}`,
    );
  }
}

async function readWorkbook(bytes) {
  assertUnpackedSize(bytes);
  return (await readExcelFile(bytes)).map(({ sheet, data }) => ({ name: sheet, rows: convertRowsToText(data) }));
}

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

function readDelimitedText(bytes, { searchedRowCount, scoreRows }) {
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

/**
 * @param {Uint8Array} bytes An XLSX file or delimited text.
 * @param {{ searchedRowCount: number, scoreRows: (rows: string[][]) => number }} headerSearch
 * @returns {Promise<Sheet[]>} Empty rows are kept, so a row's index gives the number that a spreadsheet shows.
 */
export async function readSheets(bytes, headerSearch) {
  try {
    const extension = (await fileTypeFromBuffer(bytes))?.ext;
    assertSupportedType(extension);
    const isWorkbook = WORKBOOK_EXTENSIONS.includes(extension);
    return isWorkbook ? await readWorkbook(bytes) : [readDelimitedText(bytes, headerSearch)];
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError(422, 'import_unreadable', `The file is not valid CSV or XLSX: ${error.message}`);
  }
}
