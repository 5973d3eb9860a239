import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppIcon from '@components/atoms/AppIcon';
import AppText from '@components/atoms/AppText';
import { useAppearance } from '@context/AppearanceContext';
import { fontSizes } from '@themes/metrics';

const Tab = createBottomTabNavigator();
const TAB_BAR_HEIGHT = 60;

function renderTabLabel({ focused, color, children }) {
  return (
    <AppText
      isCentered
      adjustsFontSizeToFit
      allowFontScaling={false}
      isBold={focused}
      variant="caption"
      color={color}
      numberOfLines={1}
    >
      {children}
    </AppText>
  );
}

/** The tabs under a list. `tabs` are `{ name, label, icon, badgeCount }`, and `children(name)` renders one of them. */
export default function StatusTabs({ tabs, children }) {
  const { colors } = useAppearance();
  const screenOptions = {
    headerShown: false,
    tabBarAllowFontScaling: false,
    tabBarInactiveTintColor: colors.secondaryText,
    tabBarLabelPosition: 'below-icon',
    tabBarLabel: renderTabLabel,
    tabBarBadgeStyle: styles.badge,
    tabBarStyle: { height: TAB_BAR_HEIGHT + useSafeAreaInsets().bottom },
  };

  return (
    <Tab.Navigator screenOptions={screenOptions}>
      {tabs.map(({ name, label, icon, badgeCount }) => (
        <Tab.Screen
          key={name}
          name={name}
          options={{
            title: label,
            tabBarAccessibilityLabel: label,
            tabBarBadge: badgeCount || undefined,
            tabBarIcon: ({ color }) => <AppIcon name={icon} color={color} />,
          }}
        >
          {() => children(name)}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  badge: { fontSize: fontSizes.caption, fontWeight: '600', lineHeight: 18 },
});
