import { createDrawerNavigator } from '@react-navigation/drawer';
import { StyleSheet } from 'react-native';
import { useCurrentMember } from '@hooks/useMembership';
import DrawerMenu from './DrawerMenu';
import DrawerScreenLayout from './DrawerScreenLayout';
import FirstPullGuard from './FirstPullGuard';
import { filterRoutesByRole } from './routes/access';
import { drawerRoutes, getHomeRouteName } from './routes/drawerRoutes';

const Drawer = createDrawerNavigator();

// A new `instanceId` remounts the screen, which clears its search and filters.
const getInstanceId = ({ params }) => params?.instanceId;

export default function MainDrawer() {
  const member = useCurrentMember();
  const routes = filterRoutesByRole(drawerRoutes, member.role);
  return (
    <Drawer.Navigator
      initialRouteName={getHomeRouteName(member)}
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false, drawerType: 'front', drawerStyle: styles.drawer }}
      screenLayout={({ navigation, route, children }) => (
        <DrawerScreenLayout navigation={navigation} route={route}>
          <FirstPullGuard routeName={route.name}>{children}</FirstPullGuard>
        </DrawerScreenLayout>
      )}
      drawerContent={({ state, navigation }) => (
        <DrawerMenu routes={routes} activeRouteName={state.routes[state.index].name} navigation={navigation} />
      )}
    >
      {routes.map(({ name, component }) => (
        <Drawer.Screen key={name} name={name} component={component} getId={getInstanceId} />
      ))}
    </Drawer.Navigator>
  );
}

const styles = StyleSheet.create({
  drawer: { width: 288, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
});
