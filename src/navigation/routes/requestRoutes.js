import { ADMIN_ROLES } from '@truckside/domain/members';
import PortalSettingsScreen from '@screens/App/PortalSettings/PortalSettingsScreen';
import RequestFormScreen from '@screens/App/Requests/RequestFormScreen';
import RequestScreen from '@screens/App/Requests/RequestScreen';

export const requestRoutes = [
  { name: 'PortalSettings', component: PortalSettingsScreen, roles: ADMIN_ROLES },
  { name: 'Request', component: RequestScreen, roles: ADMIN_ROLES },
  { name: 'RequestForm', component: RequestFormScreen, roles: ADMIN_ROLES },
];
