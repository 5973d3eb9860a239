import { ADMIN_ROLES } from '@truckside/domain/members';
import ReassignmentFormScreen from '@screens/App/Dispatch/ReassignmentFormScreen';
import SeriesBulkTransitionScreen from '@screens/App/Series/SeriesBulkTransitionScreen';
import SeriesFormScreen from '@screens/App/Series/SeriesFormScreen';
import SeriesScreen from '@screens/App/Series/SeriesScreen';
import SeriesTransitionScreen from '@screens/App/Series/SeriesTransitionScreen';
import WorkOrderFormScreen from '@screens/App/WorkOrders/WorkOrderFormScreen';
import WorkOrderNoteFormScreen from '@screens/App/WorkOrders/WorkOrderNoteFormScreen';
import WorkOrderScreen from '@screens/App/WorkOrders/WorkOrderScreen';

export const workOrderRoutes = [
  { name: 'ReassignmentForm', component: ReassignmentFormScreen, roles: ADMIN_ROLES },
  { name: 'Series', component: SeriesScreen, roles: ADMIN_ROLES },
  { name: 'SeriesBulkTransition', component: SeriesBulkTransitionScreen, roles: ADMIN_ROLES },
  { name: 'SeriesForm', component: SeriesFormScreen, roles: ADMIN_ROLES },
  { name: 'SeriesTransition', component: SeriesTransitionScreen, roles: ADMIN_ROLES },
  { name: 'WorkOrder', component: WorkOrderScreen },
  { name: 'WorkOrderForm', component: WorkOrderFormScreen, roles: ADMIN_ROLES },
  { name: 'WorkOrderNoteForm', component: WorkOrderNoteFormScreen },
];
