import { sql } from 'drizzle-orm';
import { defineEntity } from '../../db/entity.js';
import { defineWorkOrderChildEntity } from '../workOrders/entity.js';
import { checklistItemSchema, checklistTemplateSchema } from './schemas.js';
import { checklistItems, checklistTemplates } from './tables.js';

export const checklistItemEntity = defineWorkOrderChildEntity({
  name: 'checklistItems',
  table: checklistItems,
  schema: checklistItemSchema,
});

export const checklistTemplateEntity = defineEntity({
  name: 'checklistTemplates',
  table: checklistTemplates,
  schema: checklistTemplateSchema,
  getEmployeeCondition: () => sql`true`,
});
