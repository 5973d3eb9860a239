import { ADMIN_ROLES, isAdmin } from '@truckside/domain/members';
import { countNewRequests } from '@repositories/requests';
import { countAllUnreadMessages } from '@repositories/threads';
import { countOpenTimeEntryReviews } from '@repositories/timeEntryReviews';
import { countUnansweredTimeOffRequests } from '@repositories/timeOff';
import { hasFieldWork } from '@repositories/workOrders';
import AccountScreen from '@screens/App/Account/AccountScreen';
import AssistantScreen from '@screens/App/Assistant/AssistantScreen';
import CalendarScreen from '@screens/App/Calendar/CalendarScreen';
import ClientListScreen from '@screens/App/Clients/ClientListScreen';
import DailyScheduleScreen from '@screens/App/Clock/DailyScheduleScreen';
import DashboardScreen from '@screens/App/Dashboard/DashboardScreen';
import DispatchScreen from '@screens/App/Dispatch/DispatchScreen';
import DocumentListScreen from '@screens/App/Documents/DocumentListScreen';
import FinancialDocListScreen from '@screens/App/FinancialDocs/FinancialDocListScreen';
import ThreadListScreen from '@screens/App/Messages/ThreadListScreen';
import OwnPayrollScreen from '@screens/App/Payroll/OwnPayrollScreen';
import TeamPayrollScreen from '@screens/App/Payroll/TeamPayrollScreen';
import ActivityAndReportsScreen from '@screens/App/Reports/ActivityAndReportsScreen';
import RequestListScreen from '@screens/App/Requests/RequestListScreen';
import SeriesListScreen from '@screens/App/Series/SeriesListScreen';
import TeamSettingsScreen from '@screens/App/Team/TeamSettingsScreen';
import TimeOffListScreen from '@screens/App/TimeOff/TimeOffListScreen';
import WorkOrderListScreen from '@screens/App/WorkOrders/WorkOrderListScreen';

/**
 * The drawer, in order. `isListed(view, member)` and `getBadgeCount(view, member)` are optional, and run on every
 * change to the records. A screen with `opensBeforeFirstPull` handles an empty cache itself.
 */
export const drawerRoutes = [
  {
    name: 'Dashboard',
    component: DashboardScreen,
    labelKey: 'dashboard:title',
    icon: 'view-dashboard-outline',
    opensBeforeFirstPull: true,
    roles: ADMIN_ROLES,
  },
  {
    name: 'DailySchedule',
    component: DailyScheduleScreen,
    labelKey: 'clock:myDay.title',
    icon: 'timer-outline',
    opensBeforeFirstPull: true,
    isListed: (view, member) => !isAdmin(member) || hasFieldWork(view, member.id),
  },
  {
    name: 'RequestList',
    component: RequestListScreen,
    labelKey: 'requests:title',
    icon: 'inbox-arrow-down-outline',
    roles: ADMIN_ROLES,
    getBadgeCount: countNewRequests,
  },
  {
    name: 'WorkOrderList',
    component: WorkOrderListScreen,
    labelKey: 'workOrders:title',
    icon: 'clipboard-text-outline',
  },
  {
    name: 'Dispatch',
    component: DispatchScreen,
    labelKey: 'dispatch:title',
    icon: 'truck-outline',
    roles: ADMIN_ROLES,
  },
  {
    name: 'SeriesList',
    component: SeriesListScreen,
    labelKey: 'series:title',
    icon: 'repeat',
    roles: ADMIN_ROLES,
  },
  {
    name: 'Calendar',
    component: CalendarScreen,
    labelKey: 'calendar:title',
    icon: 'calendar-month-outline',
  },
  {
    name: 'ThreadList',
    component: ThreadListScreen,
    labelKey: 'messages:title',
    icon: 'message-outline',
    getBadgeCount: countAllUnreadMessages,
  },
  {
    name: 'ClientList',
    component: ClientListScreen,
    labelKey: 'clients:title',
    icon: 'account-box-outline',
    roles: ADMIN_ROLES,
  },
  {
    name: 'FinancialDocList',
    component: FinancialDocListScreen,
    labelKey: 'financialDocs:title',
    icon: 'file-document-outline',
    section: 'office',
    roles: ADMIN_ROLES,
  },
  {
    name: 'Assistant',
    component: AssistantScreen,
    labelKey: 'assistant:title',
    icon: 'creation-outline',
    section: 'office',
  },
  {
    name: 'DocumentList',
    component: DocumentListScreen,
    labelKey: 'documents:title',
    icon: 'folder-outline',
    section: 'office',
  },
  {
    name: 'ActivityAndReports',
    component: ActivityAndReportsScreen,
    labelKey: 'reports:title',
    icon: 'chart-line',
    section: 'office',
    roles: ADMIN_ROLES,
  },
  {
    name: 'TeamPayroll',
    component: TeamPayrollScreen,
    labelKey: 'payroll:title',
    icon: 'cash-multiple',
    section: 'team',
    roles: ADMIN_ROLES,
    getBadgeCount: countOpenTimeEntryReviews,
  },
  {
    name: 'OwnPayroll',
    component: OwnPayrollScreen,
    labelKey: 'payroll:ownTitle',
    icon: 'cash-multiple',
    section: 'team',
    roles: ['employee'],
  },
  {
    name: 'TimeOffList',
    component: TimeOffListScreen,
    labelKey: 'timeOff:title',
    icon: 'beach',
    section: 'team',
    getBadgeCount: countUnansweredTimeOffRequests,
  },
  {
    name: 'TeamSettings',
    component: TeamSettingsScreen,
    labelKey: 'team:title',
    icon: 'cog-outline',
    section: 'team',
    roles: ADMIN_ROLES,
  },
  {
    name: 'Account',
    component: AccountScreen,
    labelKey: 'account:title',
    icon: 'account-circle-outline',
    opensBeforeFirstPull: true,
    section: 'team',
  },
];

export function getHomeRouteName(member) {
  return isAdmin(member) ? 'Dashboard' : 'DailySchedule';
}
