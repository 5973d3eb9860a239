import { eq, gte } from 'drizzle-orm';
import { defineEntity } from '../../db/entity.js';
import { aiDraftSchema } from './schemas.js';
import { aiDrafts } from './tables.js';

export const aiDraftEntity = defineEntity({
  name: 'aiDrafts',
  table: aiDrafts,
  schema: aiDraftSchema,
  getMemberCondition: (memberId) => eq(aiDrafts.memberId, memberId),
  getEmployeeCondition: () => eq(aiDrafts.isAdminOnly, false),
  getWorkingSetCondition: (cutoff) => gte(aiDrafts.createdAt, cutoff),
});
