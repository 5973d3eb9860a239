import { getDateInZone } from '@truckside/domain/dates';
import { normalizeAmount } from '@truckside/domain/money';
import { EMPTY_PAY_PROFILE, setRateFromDate } from '@truckside/domain/payProfiles';
import { findRecord, getRecord, updateRecord, upsertRecord } from '../../db/records.js';
import { assertAccess } from '../auth/access.js';
import { recordMemberActivity } from '../members/activity.js';
import { memberEntity } from '../members/entity.js';
import { recalculateYearToDate } from '../paychecks/service.js';
import { payProfileEntity } from './entity.js';

export async function getPayProfile(context, memberId) {
  const { id } = await getRecord(context, memberEntity, memberId);
  return (await findRecord(context, payProfileEntity, id)) ?? { ...EMPTY_PAY_PROFILE, id };
}

/** Puts the `hourlyRate` that was just saved on `member` in force from today on. Null removes every rate. */
export async function applyMemberRate(context, { id, hourlyRate }) {
  const payProfile = await getPayProfile(context, id);
  const today = getDateInZone(context.now, context.timeZone);
  const rates = hourlyRate === null ? [] : setRateFromDate(payProfile.rates, hourlyRate, today);
  await upsertRecord(context, payProfileEntity, { ...payProfile, rates });
}

function normalizeRates(rates) {
  return rates
    .map((rate) => ({ ...rate, hourlyRate: normalizeAmount(rate.hourlyRate) }))
    .sort((first, second) => first.effectiveFrom.localeCompare(second.effectiveFrom));
}

export async function updatePayProfile(context, memberId, changes) {
  const member = await getRecord(context, memberEntity, memberId);
  if (member.role === 'owner') assertAccess(context, 'owner');
  const fields = { ...(await getPayProfile(context, memberId)), ...changes };
  const payProfile = await upsertRecord(context, payProfileEntity, { ...fields, rates: normalizeRates(fields.rates) });

  await updateRecord(context, memberEntity, memberId, { hourlyRate: payProfile.rates.at(-1)?.hourlyRate ?? null });
  if ('openingBalance' in changes) await recalculateYearToDate(context, memberId, payProfile.openingBalance);
  await recordMemberActivity(context, changes.rates ? 'rate_changed' : 'updated', member);
  return payProfile;
}
