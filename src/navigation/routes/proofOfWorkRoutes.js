import { ADMIN_ROLES } from '@truckside/domain/members';
import ChecklistItemsFormScreen from '@screens/App/ProofOfWork/ChecklistItemsFormScreen';
import ChecklistTemplateFormScreen from '@screens/App/ProofOfWork/ChecklistTemplateFormScreen';
import ChecklistTemplateListScreen from '@screens/App/ProofOfWork/ChecklistTemplateListScreen';
import MaterialFormScreen from '@screens/App/ProofOfWork/MaterialFormScreen';
import SignatureFormScreen from '@screens/App/ProofOfWork/SignatureFormScreen';

export const proofOfWorkRoutes = [
  { name: 'ChecklistItemsForm', component: ChecklistItemsFormScreen },
  { name: 'ChecklistTemplateForm', component: ChecklistTemplateFormScreen, roles: ADMIN_ROLES },
  { name: 'ChecklistTemplates', component: ChecklistTemplateListScreen, roles: ADMIN_ROLES },
  { name: 'MaterialForm', component: MaterialFormScreen },
  // On iOS a stroke to the right would start the back gesture.
  { name: 'SignatureForm', component: SignatureFormScreen, options: { gestureEnabled: false } },
];
