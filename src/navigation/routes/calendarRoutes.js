import { ADMIN_ROLES } from '@truckside/domain/members';
import CalendarEventFormScreen from '@screens/App/Calendar/CalendarEventFormScreen';
import CalendarEventScreen from '@screens/App/Calendar/CalendarEventScreen';

export const calendarRoutes = [
  { name: 'CalendarEvent', component: CalendarEventScreen },
  { name: 'CalendarEventForm', component: CalendarEventFormScreen, roles: ADMIN_ROLES },
];
