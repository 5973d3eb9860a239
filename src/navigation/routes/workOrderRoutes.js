import { ADMIN_ROLES } from '@truckside/domain/members';
import WorkOrderFormScreen from '@screens/App/WorkOrders/WorkOrderFormScreen';
import WorkOrderNoteFormScreen from '@screens/App/WorkOrders/WorkOrderNoteFormScreen';
import WorkOrderScreen from '@screens/App/WorkOrders/WorkOrderScreen';

export const workOrderRoutes = [
  { name: 'WorkOrder', component: WorkOrderScreen },
  { name: 'WorkOrderForm', component: WorkOrderFormScreen, roles: ADMIN_ROLES },
  { name: 'WorkOrderNoteForm', component: WorkOrderNoteFormScreen },
];
