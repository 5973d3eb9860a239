import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { portalRoutes } from './routes/portalRoutes';

const Stack = createNativeStackNavigator();

/** The first of `routes` is the initial screen, and the portal is open to everyone. Screens draw their own toolbars. */
export default function RouteStack({ routes }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {[...routes, ...portalRoutes].map(({ name, component, options }) => (
        <Stack.Screen key={name} name={name} component={component} options={options} />
      ))}
    </Stack.Navigator>
  );
}
