import { eq, gte } from 'drizzle-orm';
import { defineEntity } from '../../db/entity.js';
import { paycheckSchema } from './schemas.js';
import { paychecks } from './tables.js';

export const isIssuedPaycheck = eq(paychecks.status, 'issued');

export const paycheckEntity = defineEntity({
  name: 'paychecks',
  table: paychecks,
  schema: paycheckSchema,
  getEmployeeCondition: (memberId) => eq(paychecks.memberId, memberId),
  getWorkingSetCondition: (cutoff) => gte(paychecks.issuedAt, cutoff),
});
