import { getExportFileName } from '@truckside/domain/reports';
import { stringify } from 'csv-stringify/sync';
import { ApiError, createValidationError } from '../../errors.js';
import { getCompany } from '../companies/service.js';
import { buildQuickBooksTables, buildXeroTables } from './accountingLayouts.js';
import { buildGustoTables } from './gustoLayout.js';
import { buildInvoiceTables, buildPaycheckTables, buildPaymentTables, buildTimesheetTables } from './spreadsheets.js';
import { EXPORT_TEXTS } from './texts.js';

// `buildTables` returns one `{ header, rows }` per file. Excel needs a byte order mark to read UTF-8, but an importer
// may take it for part of the first column's name.
const LAYOUTS = {
  invoices: { buildTables: buildInvoiceTables, hasByteOrderMark: true },
  payments: { buildTables: buildPaymentTables, hasByteOrderMark: true },
  timesheets: { buildTables: buildTimesheetTables, hasByteOrderMark: true },
  paychecks: { buildTables: buildPaycheckTables, hasByteOrderMark: true },
  gusto: { buildTables: buildGustoTables },
  quickbooks: { buildTables: buildQuickBooksTables },
  xero: { buildTables: buildXeroTables },
};

export const CSV_OPTIONS = {
  escape_formulas: true,
  record_delimiter: 'windows',
  // Spreadsheets may also split on these, which would start a cell with unescaped text.
  quoted_match: /[\r\n\t;]/,
};

export async function buildExportFile(context, exportType, { language, fileNumber, ...query }) {
  const { buildTables, hasByteOrderMark = false } = LAYOUTS[exportType];
  const { firstDate, lastDate } = query;
  const company = await getCompany(context);
  const tables = await buildTables(context, { ...query, company, texts: EXPORT_TEXTS[language] });
  if (tables.every(({ rows }) => rows.length === 0)) {
    throw new ApiError(409, 'export_empty', `exportType "${exportType}" has no rows from ${firstDate} to ${lastDate}`);
  }
  const fileCount = tables.length;
  if (fileNumber > fileCount) throw createValidationError({ fileNumber: `Expected at most ${fileCount}` });

  const { header, rows } = tables[fileNumber - 1];
  return {
    name: getExportFileName(exportType, { firstDate, lastDate, fileNumber, fileCount }),
    csv: stringify([header, ...rows], { ...CSV_OPTIONS, bom: hasByteOrderMark }),
    fileCount,
  };
}
