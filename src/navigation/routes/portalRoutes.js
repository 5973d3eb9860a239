import CompanySearchScreen from '@screens/Portal/CompanySearchScreen';
import PortalCompanyScreen from '@screens/Portal/PortalCompanyScreen';
import PortalDocumentScreen from '@screens/Portal/PortalDocumentScreen';
import QrScannerScreen from '@screens/Portal/QrScannerScreen';
import RequestStatusScreen from '@screens/Portal/RequestStatusScreen';
import ReviewFormScreen from '@screens/Portal/ReviewFormScreen';

export const portalRoutes = [
  { name: 'CompanySearch', component: CompanySearchScreen },
  { name: 'PortalCompany', component: PortalCompanyScreen },
  { name: 'PortalDocument', component: PortalDocumentScreen },
  { name: 'QrScanner', component: QrScannerScreen },
  { name: 'RequestStatus', component: RequestStatusScreen },
  { name: 'ReviewForm', component: ReviewFormScreen },
];
