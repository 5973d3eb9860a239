import { defineEntity } from '../../db/entity.js';
import { invoiceSettingsSchema } from './schemas.js';
import { invoiceSettings } from './tables.js';

export const invoiceSettingsEntity = defineEntity({
  name: 'invoiceSettings',
  table: invoiceSettings,
  schema: invoiceSettingsSchema,
});
