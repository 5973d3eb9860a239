import { ADMIN_ROLES } from '@truckside/domain/members';
import CloseTimeEntryScreen from '@screens/App/Clock/CloseTimeEntryScreen';
import TimeEntryScreen from '@screens/App/Clock/TimeEntryScreen';

export const clockRoutes = [
  { name: 'TimeEntry', component: TimeEntryScreen },
  { name: 'CloseTimeEntry', component: CloseTimeEntryScreen, roles: ADMIN_ROLES },
];
