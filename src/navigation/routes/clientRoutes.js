import { ADMIN_ROLES } from '@truckside/domain/members';
import ClientFormScreen from '@screens/App/Clients/ClientFormScreen';
import ClientScreen from '@screens/App/Clients/ClientScreen';

export const clientRoutes = [
  { name: 'Client', component: ClientScreen, roles: ADMIN_ROLES },
  { name: 'ClientForm', component: ClientFormScreen, roles: ADMIN_ROLES },
];
