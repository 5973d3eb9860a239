import { ADMIN_ROLES } from '@truckside/domain/members';
import CompanyDataScreen from '@screens/App/CompanyData/CompanyDataScreen';
import DeleteCompanyScreen from '@screens/App/CompanyData/DeleteCompanyScreen';
import PlanScreen from '@screens/App/Plan/PlanScreen';
import CompanyFormScreen from '@screens/App/Team/CompanyFormScreen';
import MemberFormScreen from '@screens/App/Team/MemberFormScreen';
import MemberScreen from '@screens/App/Team/MemberScreen';

export const teamRoutes = [
  { name: 'CompanyData', component: CompanyDataScreen, roles: ['owner'] },
  { name: 'CompanyForm', component: CompanyFormScreen, roles: ADMIN_ROLES },
  { name: 'DeleteCompany', component: DeleteCompanyScreen, roles: ['owner'] },
  { name: 'Member', component: MemberScreen, roles: ADMIN_ROLES },
  { name: 'MemberForm', component: MemberFormScreen, roles: ADMIN_ROLES },
  { name: 'Plan', component: PlanScreen, roles: ADMIN_ROLES },
];
