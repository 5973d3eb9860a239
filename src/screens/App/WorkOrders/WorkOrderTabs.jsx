import { createMaterialTopTabNavigator, MaterialTopTabBar } from '@react-navigation/material-top-tabs';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import AppIcon from '@components/atoms/AppIcon';
import SyncBanner from '@components/organisms/SyncBanner';
import { useAppearance } from '@context/AppearanceContext';
import { useStyles } from '@hooks/useStyles';
import ClockTab from '@screens/App/Clock/ClockTab';
import ChatTab from '@screens/App/Messages/ChatTab';
import ChatTabBadge from '@screens/App/Messages/ChatTabBadge';
import ChecklistTab from '@screens/App/ProofOfWork/ChecklistTab';
import ChecklistTabBadge from '@screens/App/ProofOfWork/ChecklistTabBadge';
import PhotosTabBadge from '@screens/App/ProofOfWork/PhotosTabBadge';
import DetailsTab from './DetailsTab';
import PhotosTab from './PhotosTab';
import { buildStyles } from './WorkOrderTabs.styles';

const Tab = createMaterialTopTabNavigator();

const TABS = [
  { name: 'Details', labelKey: 'workOrders:details', icon: 'information-outline', Content: DetailsTab },
  { name: 'Clock', labelKey: 'clock:tab', icon: 'clock-outline', Content: ClockTab },
  {
    name: 'Checklist',
    labelKey: 'checklists:tab',
    icon: 'format-list-checks',
    Content: ChecklistTab,
    Badge: ChecklistTabBadge,
  },
  { name: 'Photos', labelKey: 'media:title', icon: 'camera-outline', Content: PhotosTab, Badge: PhotosTabBadge },
  { name: 'Chat', labelKey: 'messages:tab', icon: 'message-outline', Content: ChatTab, Badge: ChatTabBadge },
];

function renderTabBar(props) {
  return (
    <>
      <MaterialTopTabBar {...props} />
      <SyncBanner />
    </>
  );
}

export default function WorkOrderTabs({ workOrder }) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const styles = useStyles(buildStyles);
  const { width } = useWindowDimensions();
  const screenOptions = {
    lazy: true,
    tabBarAllowFontScaling: false,
    tabBarActiveTintColor: colors.accent,
    tabBarInactiveTintColor: colors.onToolbar,
    tabBarStyle: styles.tabBar,
    tabBarItemStyle: styles.tab,
    tabBarLabelStyle: styles.label,
    tabBarIndicatorStyle: styles.indicator,
  };

  return (
    <Tab.Navigator backBehavior="none" initialLayout={{ width }} screenOptions={screenOptions} tabBar={renderTabBar}>
      {TABS.map(({ name, labelKey, icon, Content, Badge }) => (
        <Tab.Screen
          key={name}
          name={name}
          options={{
            title: t(labelKey),
            tabBarAccessibilityLabel: t(labelKey),
            tabBarIcon: ({ color }) => <AppIcon name={icon} color={color} />,
            tabBarBadge: Badge && (() => <Badge workOrder={workOrder} />),
          }}
        >
          {() => <Content workOrder={workOrder} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
