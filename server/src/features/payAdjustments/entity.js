import { eq, isNull } from 'drizzle-orm';
import { defineEntity } from '../../db/entity.js';
import { payAdjustmentSchema } from './schemas.js';
import { payAdjustments } from './tables.js';

export const payAdjustmentEntity = defineEntity({
  name: 'payAdjustments',
  table: payAdjustments,
  schema: payAdjustmentSchema,
  getEmployeeCondition: (memberId) => eq(payAdjustments.memberId, memberId),
  getWorkingSetCondition: () => isNull(payAdjustments.paycheckId),
});
