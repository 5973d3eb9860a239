import { defineEntity } from '../../db/entity.js';
import { payrollSettingsSchema } from './schemas.js';
import { payrollSettings } from './tables.js';

export const payrollSettingsEntity = defineEntity({
  name: 'payrollSettings',
  table: payrollSettings,
  schema: payrollSettingsSchema,
});
