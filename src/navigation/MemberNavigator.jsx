import FormatterProvider from '@components/organisms/FormatterProvider';
import { useCompany, useCurrentMember } from '@hooks/useMembership';
import MainDrawer from './MainDrawer';
import { filterRoutesByRole } from './routes/access';
import { deactivatedRoutes } from './routes/authRoutes';
import { stackRoutes } from './routes/stackRoutes';
import RouteStack from './RouteStack';

const drawerRoute = { name: 'Main', component: MainDrawer };

export default function MemberNavigator() {
  const member = useCurrentMember();
  const company = useCompany();
  if (!member.active) return <RouteStack routes={deactivatedRoutes} />;
  return (
    <FormatterProvider company={company}>
      <RouteStack routes={[drawerRoute, ...filterRoutesByRole(stackRoutes, member.role)]} />
    </FormatterProvider>
  );
}
