import { defineEntity } from '../../db/entity.js';
import { priceListItemSchema } from './schemas.js';
import { priceListItems } from './tables.js';

export const priceListItemEntity = defineEntity({
  name: 'priceListItems',
  table: priceListItems,
  schema: priceListItemSchema,
});
