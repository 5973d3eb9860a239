import { unzipSync } from 'fflate';
import { fileTypeFromBuffer } from 'file-type';
import readExcelFile from 'read-excel-file/universal';
import { ApiError } from '../../errors.js';
import { convertRowsToText } from './cells.js';
import { readDelimitedText } from './delimitedText.js';

/** @typedef {{ rows: string[][], name: string | null }} Sheet Delimited text has no name. */

// file-type reports a large workbook as a plain ZIP when its content types are in a late entry.
const WORKBOOK_EXTENSIONS = ['xlsx', 'xlsm', 'zip'];
// The types that a list may arrive in. Other signatures are ignored, because some match the first bytes of text.
const UNSUPPORTED_EXTENSIONS = ['cfb', 'docx', 'heic', 'jpg', 'numbers', 'ods', 'pdf', 'png', 'rtf', 'vcf'];
const MAX_UNPACKED_BYTES = 100_000_000;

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
  // Returning false skips the entry, so nothing is decompressed.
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
