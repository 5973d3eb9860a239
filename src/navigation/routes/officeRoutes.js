import { ADMIN_ROLES } from '@truckside/domain/members';
import OlderUninvoicedScreen from '@screens/App/Dashboard/OlderUninvoicedScreen';
import UnscheduledEstimatesScreen from '@screens/App/Dashboard/UnscheduledEstimatesScreen';
import WorkOrderViewScreen from '@screens/App/Dashboard/WorkOrderViewScreen';
import XeroExportScreen from '@screens/App/Reports/XeroExportScreen';
import SearchScreen from '@screens/App/Search/SearchScreen';

export const officeRoutes = [
  { name: 'UnscheduledEstimates', component: UnscheduledEstimatesScreen, roles: ADMIN_ROLES },
  { name: 'OlderUninvoiced', component: OlderUninvoicedScreen, roles: ADMIN_ROLES },
  { name: 'Search', component: SearchScreen, roles: ADMIN_ROLES },
  { name: 'WorkOrderView', component: WorkOrderViewScreen, roles: ADMIN_ROLES },
  { name: 'XeroExport', component: XeroExportScreen, roles: ADMIN_ROLES },
];
