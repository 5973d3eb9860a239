import { ADMIN_ROLES } from '@truckside/domain/members';
import PlanScreen from '@screens/App/Plan/PlanScreen';
import CompanyFormScreen from '@screens/App/Team/CompanyFormScreen';
import MemberFormScreen from '@screens/App/Team/MemberFormScreen';
import MemberScreen from '@screens/App/Team/MemberScreen';

export const teamRoutes = [
  { name: 'CompanyForm', component: CompanyFormScreen, roles: ADMIN_ROLES },
  { name: 'Member', component: MemberScreen, roles: ADMIN_ROLES },
  { name: 'MemberForm', component: MemberFormScreen, roles: ADMIN_ROLES },
  { name: 'Plan', component: PlanScreen, roles: ADMIN_ROLES },
];
