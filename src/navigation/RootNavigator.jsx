import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { useAppearance } from '@context/AppearanceContext';
import { useServices } from '@context/ServicesContext';
import { useSession } from '@context/SessionContext';
import { createNavigationTheme } from '@themes/libraryThemes';
import MemberNavigator from './MemberNavigator';
import { onboardingRoutes, signedOutRoutes } from './routes/authRoutes';
import RouteStack from './RouteStack';
import { usePortalLinks } from './usePortalLinks';

export default function RootNavigator() {
  const { colors, isDark } = useAppearance();
  const { hideSplashScreen } = useServices();
  const { session, workspace } = useSession();
  const theme = useMemo(() => createNavigationTheme(colors, isDark), [colors, isDark]);
  const navigationRef = useNavigationContainerRef();
  usePortalLinks(navigationRef);

  // The key discards navigation state when the person changes.
  return (
    <NavigationContainer
      key={workspace?.memberId ?? session?.user.id}
      ref={navigationRef}
      theme={theme}
      onReady={hideSplashScreen}
    >
      <StatusBar style="light" />
      {workspace ? <MemberNavigator /> : <RouteStack routes={session ? onboardingRoutes : signedOutRoutes} />}
    </NavigationContainer>
  );
}
