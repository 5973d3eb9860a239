import { ADMIN_ROLES } from '@truckside/domain/members';
import DocumentFolderFormScreen from '@screens/App/Documents/DocumentFolderFormScreen';
import DocumentFormScreen from '@screens/App/Documents/DocumentFormScreen';
import DocumentListScreen from '@screens/App/Documents/DocumentListScreen';

export const documentRoutes = [
  { name: 'DocumentFolder', component: DocumentListScreen },
  { name: 'DocumentFolderForm', component: DocumentFolderFormScreen, roles: ADMIN_ROLES },
  { name: 'DocumentForm', component: DocumentFormScreen, roles: ADMIN_ROLES },
];
