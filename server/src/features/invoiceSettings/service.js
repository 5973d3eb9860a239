import { DEFAULT_INVOICE_SETTINGS, NEXT_NUMBER_FIELDS } from '@truckside/domain/financialDocs';
import { and, eq, max } from 'drizzle-orm';
import { findRecord, upsertRecord } from '../../db/records.js';
import { ApiError } from '../../errors.js';
import { financialDocs } from '../financialDocs/tables.js';
import { invoiceSettingsEntity } from './entity.js';

export async function getInvoiceSettings(context) {
  const settings = await findRecord(context, invoiceSettingsEntity, context.companyId);
  return settings ?? { ...DEFAULT_INVOICE_SETTINGS, id: context.companyId };
}

/** Deleted documents count too, because a client may hold a copy. */
async function assertAboveUsedNumbers({ db, companyId }, type, nextNumber) {
  const [{ highestNumber }] = await db
    .select({ highestNumber: max(financialDocs.number) })
    .from(financialDocs)
    .where(and(eq(financialDocs.companyId, companyId), eq(financialDocs.type, type)));
  if (nextNumber <= (highestNumber ?? 0)) {
    const message = `${NEXT_NUMBER_FIELDS[type]} is ${nextNumber}; expected more than ${highestNumber}`;
    throw new ApiError(409, 'number_already_used', message);
  }
}

export async function updateInvoiceSettings(context, changes) {
  for (const [type, field] of Object.entries(NEXT_NUMBER_FIELDS)) {
    if (field in changes) await assertAboveUsedNumbers(context, type, changes[field]);
  }
  return upsertRecord(context, invoiceSettingsEntity, { ...(await getInvoiceSettings(context)), ...changes });
}

/** Returns the first of `count` consecutive numbers. `settings` must have been read in the same mutation. */
export async function allocateDocumentNumbers(context, settings, type, count) {
  const field = NEXT_NUMBER_FIELDS[type];
  await upsertRecord(context, invoiceSettingsEntity, { ...settings, [field]: settings[field] + count });
  return settings[field];
}
