import { groupByKey } from '@truckside/domain/collections';
import { insertRows } from '../../db/bulkWrites.js';
import { executeMutation } from '../../db/executeMutation.js';
import { selectRecords } from '../../db/records.js';
import { createValidationError } from '../../errors.js';
import { getCompany } from '../companies/service.js';
import { IMPORT_FORMATS } from './parseFile.js';
import { MAX_LISTED_ROW_COUNT } from './schemas.js';
import { parseFileInWorker } from './workerPool.js';

const summarizeRows = (rows) => ({ count: rows.length, rows: rows.slice(0, MAX_LISTED_ROW_COUNT) });

/** Adds the records of a CSV or XLSX file that the company lacks, all or none, and returns the report. */
export async function importFile(context, { importType, entity, bytes, columnFields, isDryRun }) {
  const { country } = await getCompany(context);
  const { records, problems, ...columnReport } = await parseFileInWorker({ importType, bytes, columnFields, country });

  async function planImport(readContext) {
    const isExisting = IMPORT_FORMATS[importType].createMatcher(await selectRecords(readContext, entity));
    const groups = groupByKey(records, ({ fields }) => (isExisting(fields) ? 'existing' : 'added'));
    const { added = [], existing = [] } = Object.fromEntries(groups);
    return {
      valuesList: added.map(({ fields }) => fields),
      report: {
        ...columnReport,
        added: summarizeRows(added),
        existing: summarizeRows(existing),
        problems: summarizeRows(problems),
      },
    };
  }

  if (isDryRun) return (await planImport(context)).report;
  const [columnError] = columnReport.columnErrors;
  if (columnError)
    throw createValidationError({ columnFields: `The field "${columnError.field}" is ${columnError.cause}` });
  return executeMutation(context, async (mutationContext) => {
    const { valuesList, report } = await planImport(mutationContext);
    await insertRows(mutationContext, entity.table, valuesList);
    return report;
  });
}
