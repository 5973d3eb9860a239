import { payrollSettingsSchema, updatePayrollSettingsSchema } from './schemas.js';
import { getPayrollSettings, updatePayrollSettings } from './service.js';

export const payrollSettingsRoutes = [
  {
    method: 'get',
    path: '/payroll-settings',
    operationId: 'getPayrollSettings',
    summary: 'Returns the overtime and paid break rules',
    access: 'admin',
    response: payrollSettingsSchema,
    handle: getPayrollSettings,
  },
  {
    method: 'patch',
    path: '/payroll-settings',
    operationId: 'updatePayrollSettings',
    summary: 'Changes the given payroll settings, for paychecks issued from now on',
    access: 'admin',
    body: updatePayrollSettingsSchema,
    response: payrollSettingsSchema,
    mutate: (context, { body }) => updatePayrollSettings(context, body),
  },
];
