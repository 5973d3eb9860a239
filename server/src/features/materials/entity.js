import { sql } from 'drizzle-orm';
import { defineEntity } from '../../db/entity.js';
import { priceListItems } from '../priceListItems/tables.js';
import { defineWorkOrderChildEntity } from '../workOrders/entity.js';
import { materialOptionSchema, materialSchema } from './schemas.js';
import { materials } from './tables.js';

export const materialEntity = defineWorkOrderChildEntity({
  name: 'materials',
  table: materials,
  schema: materialSchema,
});

/** The price list as the crew receives it: ids and names only. */
export const materialOptionEntity = defineEntity({
  name: 'materialOptions',
  table: priceListItems,
  schema: materialOptionSchema,
  getEmployeeCondition: () => sql`true`,
});
