import { eq, sql } from 'drizzle-orm';
import { recordActivity } from '../activity/service.js';
import { normalizePhoneField } from './phoneField.js';
import { companySchema } from './schemas.js';
import { companies } from './tables.js';

const storedFields = Object.keys(companySchema.shape).filter((field) => field in companies);
const companyColumns = Object.fromEntries(storedFields.map((field) => [field, companies[field]]));

/** Returns the fields of a company record that come from the server's configuration. */
export function getServerSettings({ publicUrl, aiClient, verifyReceipt }) {
  return { publicUrl, aiEnabled: Boolean(aiClient), purchasesEnabled: Boolean(verifyReceipt) };
}

export async function getCompany({ db, companyId, dependencies }) {
  const [company] = await db.select(companyColumns).from(companies).where(eq(companies.id, companyId));
  return { ...company, ...getServerSettings(dependencies) };
}

export async function updateCompanyRow({ db, companyId, syncVersion, dependencies }, changes) {
  const [company] = await db
    .update(companies)
    .set({ ...changes, syncVersion })
    .where(eq(companies.id, companyId))
    .returning(companyColumns);
  return { ...company, ...getServerSettings(dependencies) };
}

export async function updateCompanyProfile(context, changes) {
  const phone = normalizePhoneField(changes.phone, changes.country ?? context.country);
  const company = await updateCompanyRow(context, { ...changes, phone });
  await recordActivity(context, { type: 'company.updated', targetId: company.id, summary: company.name });
  return company;
}

/** Returns the value of the company's counter `counterField`, and adds `count` to the counter. */
export async function allocateNumbers({ db, companyId }, counterField, count) {
  const [{ nextNumber }] = await db
    .update(companies)
    .set({ [counterField]: sql`${companies[counterField]} + ${count}` })
    .where(eq(companies.id, companyId))
    .returning({ nextNumber: companies[counterField] });
  return nextNumber - count;
}
