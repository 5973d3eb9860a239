import { ADMIN_ROLES } from '@truckside/domain/members';
import ClientFinancialDocsScreen from '@screens/App/FinancialDocs/ClientFinancialDocsScreen';
import FinancialDocFormScreen from '@screens/App/FinancialDocs/editor/FinancialDocFormScreen';
import FinancialDocScreen from '@screens/App/FinancialDocs/FinancialDocScreen';
import PaymentFormScreen from '@screens/App/FinancialDocs/PaymentFormScreen';
import InvoiceBatchScreen from '@screens/App/InvoiceBatch/InvoiceBatchScreen';
import InvoiceTextingScreen from '@screens/App/InvoiceBatch/InvoiceTextingScreen';
import InvoiceSettingsScreen from '@screens/App/InvoiceSettings/InvoiceSettingsScreen';
import PriceListItemFormScreen from '@screens/App/PriceList/PriceListItemFormScreen';
import PriceListScreen from '@screens/App/PriceList/PriceListScreen';

export const financialDocRoutes = [
  { name: 'ClientFinancialDocs', component: ClientFinancialDocsScreen, roles: ADMIN_ROLES },
  { name: 'FinancialDoc', component: FinancialDocScreen, roles: ADMIN_ROLES },
  { name: 'FinancialDocForm', component: FinancialDocFormScreen, roles: ADMIN_ROLES },
  { name: 'InvoiceBatch', component: InvoiceBatchScreen, roles: ADMIN_ROLES },
  { name: 'InvoiceSettings', component: InvoiceSettingsScreen, roles: ADMIN_ROLES },
  { name: 'InvoiceTexting', component: InvoiceTextingScreen, roles: ADMIN_ROLES },
  { name: 'PaymentForm', component: PaymentFormScreen, roles: ADMIN_ROLES },
  { name: 'PriceList', component: PriceListScreen, roles: ADMIN_ROLES },
  { name: 'PriceListItemForm', component: PriceListItemFormScreen, roles: ADMIN_ROLES },
];
