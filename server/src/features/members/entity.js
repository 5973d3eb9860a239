import { sql } from 'drizzle-orm';
import { defineEntity, isRestrictedMember } from '../../db/entity.js';
import { memberSchema } from './schemas.js';
import { members } from './tables.js';

export const memberEntity = defineEntity({
  name: 'members',
  table: members,
  schema: memberSchema,
  getEmployeeCondition: () => sql`true`,
  toRecord: (row, viewingMember) => {
    if (!isRestrictedMember(viewingMember) || viewingMember.id === row.id) return row;
    const { hourlyRate, inviteCode, ...sharedFields } = row;
    return sharedFields;
  },
});
