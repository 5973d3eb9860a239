import { ADMIN_ROLES } from '@truckside/domain/members';
import MemberTimesheetScreen from '@screens/App/Timesheets/MemberTimesheetScreen';
import RemoveTimeEntryScreen from '@screens/App/Timesheets/RemoveTimeEntryScreen';
import TimeEntryFormScreen from '@screens/App/Timesheets/TimeEntryFormScreen';
import TimeEntryReviewScreen from '@screens/App/Timesheets/TimeEntryReviewScreen';

export const timesheetRoutes = [
  { name: 'MemberTimesheet', component: MemberTimesheetScreen, roles: ADMIN_ROLES },
  { name: 'TimeEntryForm', component: TimeEntryFormScreen, roles: ADMIN_ROLES },
  { name: 'RemoveTimeEntry', component: RemoveTimeEntryScreen, roles: ADMIN_ROLES },
  { name: 'TimeEntryReview', component: TimeEntryReviewScreen, roles: ADMIN_ROLES },
];
