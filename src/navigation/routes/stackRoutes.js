import { assistantRoutes } from './assistantRoutes';
import { calendarRoutes } from './calendarRoutes';
import { clientRoutes } from './clientRoutes';
import { clockRoutes } from './clockRoutes';
import { documentRoutes } from './documentRoutes';
import { financialDocRoutes } from './financialDocRoutes';
import { importRoutes } from './importRoutes';
import { messageRoutes } from './messageRoutes';
import { officeRoutes } from './officeRoutes';
import { payrollRoutes } from './payrollRoutes';
import { proofOfWorkRoutes } from './proofOfWorkRoutes';
import { requestRoutes } from './requestRoutes';
import { syncRoutes } from './syncRoutes';
import { teamRoutes } from './teamRoutes';
import { timeOffRoutes } from './timeOffRoutes';
import { timesheetRoutes } from './timesheetRoutes';
import { workOrderRoutes } from './workOrderRoutes';

/** The screens that open above the drawer. Their route parameters hold ids, never records. */
export const stackRoutes = [
  ...assistantRoutes,
  ...calendarRoutes,
  ...clientRoutes,
  ...clockRoutes,
  ...documentRoutes,
  ...financialDocRoutes,
  ...importRoutes,
  ...messageRoutes,
  ...officeRoutes,
  ...payrollRoutes,
  ...proofOfWorkRoutes,
  ...requestRoutes,
  ...syncRoutes,
  ...teamRoutes,
  ...timeOffRoutes,
  ...timesheetRoutes,
  ...workOrderRoutes,
];
