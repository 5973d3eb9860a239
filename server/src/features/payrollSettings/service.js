import { getDefaultPayrollSettings } from '@truckside/domain/payrollSettings';
import { findRecord, upsertRecord } from '../../db/records.js';
import { getCompany } from '../companies/service.js';
import { payrollSettingsEntity } from './entity.js';

export async function getPayrollSettings(context) {
  const settings = await findRecord(context, payrollSettingsEntity, context.companyId);
  if (settings) return settings;
  const { id, country } = await getCompany(context);
  return { ...getDefaultPayrollSettings(country), id };
}

/** Returns the `rules` argument of the earnings functions. */
export async function getPayrollRules(context) {
  const { timeZone, weekStartsOn } = await getCompany(context);
  return { ...(await getPayrollSettings(context)), timeZone, weekStartsOn };
}

export async function updatePayrollSettings(context, changes) {
  return upsertRecord(context, payrollSettingsEntity, { ...(await getPayrollSettings(context)), ...changes });
}
