import { and, eq, or } from 'drizzle-orm';
import { defineEntity } from '../../db/entity.js';
import { mediaOwnerTypes } from './ownerTypes.js';
import { mediaSchema } from './schemas.js';
import { media } from './tables.js';

function matchByOwnerType(getCondition) {
  const entries = Object.entries(mediaOwnerTypes);
  return or(...entries.map(([ownerType, definition]) => and(eq(media.ownerType, ownerType), getCondition(definition))));
}

export const mediaEntity = defineEntity({
  name: 'media',
  table: media,
  schema: mediaSchema,
  syncSchema: mediaSchema.omit({ key: true }),
  getEmployeeCondition: (memberId, companyId) =>
    matchByOwnerType((definition) => definition.getEmployeeCondition(memberId, companyId)),
  getWorkingSetCondition: (cutoff, companyId) =>
    matchByOwnerType((definition) => definition.getWorkingSetCondition(cutoff, companyId)),
});
