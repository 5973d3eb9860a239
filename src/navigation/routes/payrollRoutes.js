import { ADMIN_ROLES } from '@truckside/domain/members';
import PayAdjustmentFormScreen from '@screens/App/Payroll/PayAdjustmentFormScreen';
import PaycheckEntriesScreen from '@screens/App/Payroll/PaycheckEntriesScreen';
import PaycheckScreen from '@screens/App/Payroll/PaycheckScreen';
import PayProfileFormScreen from '@screens/App/Payroll/PayProfileFormScreen';
import PayProfileScreen from '@screens/App/Payroll/PayProfileScreen';
import PayrollRunScreen from '@screens/App/Payroll/PayrollRunScreen';
import PayrollSettingsScreen from '@screens/App/Payroll/PayrollSettingsScreen';

export const payrollRoutes = [
  { name: 'Paycheck', component: PaycheckScreen },
  { name: 'PaycheckEntries', component: PaycheckEntriesScreen },
  { name: 'PayrollRun', component: PayrollRunScreen, roles: ADMIN_ROLES },
  { name: 'PayrollSettings', component: PayrollSettingsScreen, roles: ADMIN_ROLES },
  { name: 'PayProfile', component: PayProfileScreen, roles: ADMIN_ROLES },
  { name: 'PayProfileForm', component: PayProfileFormScreen, roles: ADMIN_ROLES },
  { name: 'PayAdjustmentForm', component: PayAdjustmentFormScreen, roles: ADMIN_ROLES },
];
