import { ADMIN_ROLES } from '@truckside/domain/members';
import ImportScreen from '@screens/App/Import/ImportScreen';

export const importRoutes = [{ name: 'Import', component: ImportScreen, roles: ADMIN_ROLES }];
