import { defineEntity } from '../../db/entity.js';
import { activityEventSchema } from './schemas.js';
import { activityEvents } from './tables.js';

export const activityEventEntity = defineEntity({
  name: 'activityEvents',
  table: activityEvents,
  schema: activityEventSchema,
});
