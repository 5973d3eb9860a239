import { eq } from 'drizzle-orm';
import { defineEntity } from '../../db/entity.js';
import { payProfileSchema } from './schemas.js';
import { payProfiles } from './tables.js';

export const payProfileEntity = defineEntity({
  name: 'payProfiles',
  table: payProfiles,
  schema: payProfileSchema,
  getEmployeeCondition: (memberId) => eq(payProfiles.id, memberId),
});
