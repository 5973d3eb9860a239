import { hasSupportedYear } from '@truckside/domain/dates';
import { MAX_YEAR, MIN_YEAR } from '@truckside/domain/limits';
import { and, eq, inArray } from 'drizzle-orm';
import { selectRecords } from '../../db/records.js';
import { ApiError, createValidationError } from '../../errors.js';
import { memberEntity } from '../members/entity.js';
import { members } from '../members/tables.js';

export function assertEndAfterStart({ start, end }) {
  if (end <= start) throw createValidationError({ end: `Expected an instant after start ${start}` });
}

/** Checks dates and instants that were derived from valid input. Each value may also be an array, or nullish. */
export function assertSupportedYears(valuesByField) {
  for (const [field, values] of Object.entries(valuesByField)) {
    const invalidValue = [values ?? []].flat().find((isoText) => !hasSupportedYear(isoText));
    if (!invalidValue) continue;
    throw createValidationError({
      [field]: `Expected a year from ${MIN_YEAR} to ${MAX_YEAR}; derived ${invalidValue}`,
    });
  }
}

export async function assertActiveMembers(context, memberIds) {
  const isActiveMember = and(inArray(members.id, memberIds), eq(members.active, true));
  const activeIds = (await selectRecords(context, memberEntity, isActiveMember)).map((member) => member.id);
  const unavailableId = memberIds.find((memberId) => !activeIds.includes(memberId));
  if (unavailableId) throw new ApiError(422, 'member_unavailable', `memberId ${unavailableId} is not an active member`);
}
