import { eq, gt } from 'drizzle-orm';
import { insertRows } from '../../db/bulkWrites.js';
import { executeMutation, findStoredMutation } from '../../db/executeMutation.js';
import { selectRecords } from '../../db/records.js';
import { createValidationError } from '../../errors.js';
import { companies } from '../companies/tables.js';
import { partitionRecords } from './formats.js';
import { MAX_LISTED_ROW_COUNT } from './schemas.js';
import { parseFileInWorker } from './workerPool.js';

export const BATCH_SIZE = 1_000;

const summarizeRows = (rows) => ({ count: rows.length, rows: rows.slice(0, MAX_LISTED_ROW_COUNT) });

function buildReport({ added, existing, problems, ...tableReport }) {
  return {
    ...tableReport,
    added: summarizeRows(added),
    existing: summarizeRows(existing),
    problems: summarizeRows(problems),
  };
}

/**
 * Inserts `plan.added` in one transaction per batch, so that the company's other writes, such as clock-ins, wait for
 * one batch at most. Returns the plan as executed: a record that another request wrote after `syncVersion` is existing.
 */
async function insertInBatches(context, { importType, entity, plan, syncVersion }) {
  const executedPlan = { ...plan, added: [], existing: [...plan.existing] };
  const concurrentRecords = [];
  let lastReadVersion = syncVersion;

  async function insertBatch(mutationContext, records) {
    const changedCondition = gt(entity.table.syncVersion, lastReadVersion);
    concurrentRecords.push(...(await selectRecords(mutationContext, entity, changedCondition)));
    lastReadVersion = mutationContext.syncVersion;
    const { added, existing } = partitionRecords(importType, records, concurrentRecords);
    const valuesList = added.map(({ fields }) => fields);
    await insertRows(mutationContext, entity.table, valuesList);
    executedPlan.added.push(...added);
    executedPlan.existing.push(...existing);
  }

  for (let offset = 0; offset < plan.added.length; offset += BATCH_SIZE) {
    const records = plan.added.slice(offset, offset + BATCH_SIZE);
    await executeMutation({ ...context, idempotency: undefined }, (batchContext) => insertBatch(batchContext, records));
  }
  return executedPlan;
}

/** Adds the records of a CSV or XLSX file that the company lacks, and returns the report. */
export async function importFile(context, { importType, entity, isDryRun, ...source }) {
  const storedMutation = isDryRun ? undefined : await findStoredMutation(context);
  if (storedMutation) return storedMutation.result;

  const [{ country, syncVersion }] = await context.db
    .select()
    .from(companies)
    .where(eq(companies.id, context.companyId));
  const existingRecords = await selectRecords(context, entity);
  const plan = await parseFileInWorker({ ...source, importType, country, existingRecords });
  if (isDryRun) return buildReport(plan);

  const [columnError] = plan.columnErrors;
  if (columnError) {
    throw createValidationError({ columnFields: `The field "${columnError.field}" is ${columnError.cause}` });
  }
  const executedPlan = await insertInBatches(context, { importType, entity, plan, syncVersion });
  // Only a finished import is stored under the idempotency key, so a retry completes an interrupted one.
  return executeMutation(context, () => buildReport(executedPlan));
}
