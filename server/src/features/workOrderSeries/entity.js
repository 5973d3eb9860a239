import { isNull, or, sql } from 'drizzle-orm';
import { defineEntity } from '../../db/entity.js';
import { workOrderSeriesSchema } from './schemas.js';
import { workOrderSeries } from './tables.js';

export const workOrderSeriesEntity = defineEntity({
  name: 'workOrderSeries',
  table: workOrderSeries,
  schema: workOrderSeriesSchema,
  getWorkingSetCondition: (cutoff) =>
    or(isNull(workOrderSeries.repeatUntil), sql`${workOrderSeries.repeatUntil} >= ${cutoff}::timestamptz`),
});
