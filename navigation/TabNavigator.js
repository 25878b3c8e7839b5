import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from '../components/basic/Icon';
import { colors, fonts, radii, shadows, spacing, tones } from '../constants/theme';
import { useAlerts } from '../hooks/useAlerts';
import AccountScreen from '../screens/account/AccountScreen';
import AlertsScreen from '../screens/alerts/AlertsScreen';
import ProjectsScreen from '../screens/projects/ProjectsScreen';
import { formatUnreadCount } from '../utils/alerts';

const Tab = createBottomTabNavigator();
const TAB_BAR_HEIGHT = 62;
const TAB_ICONS = {
  Projects: 'folder',
  Search: 'search',
  Beds: 'bed',
  Alerts: 'notifications',
  Account: 'person-circle',
};

function getAlertsOptions(unreadCount) {
  if (!unreadCount) return {};
  const tabBarBadge = formatUnreadCount(unreadCount);
  return { tabBarBadge, tabBarAccessibilityLabel: `Alerts, ${tabBarBadge} unread` };
}

/** `roleTab` holds the props of the second tab, which depends on the user's role. */
export default function TabNavigator({ roleTab }) {
  const insets = useSafeAreaInsets();
  const unreadCount = useAlerts().data?.unreadCount;

  const getScreenOptions = ({ route }) => ({
    headerShown: false,
    tabBarActiveTintColor: colors.primary,
    tabBarInactiveTintColor: colors.secondaryText,
    tabBarAllowFontScaling: false,
    tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + insets.bottom }],
    tabBarLabelStyle: styles.label,
    tabBarBadgeStyle: styles.badge,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={`${TAB_ICONS[route.name]}${focused ? '' : '-outline'}`} size={24} color={color} />
    ),
  });

  return (
    <Tab.Navigator screenOptions={getScreenOptions}>
      <Tab.Screen name="Projects" component={ProjectsScreen} />
      <Tab.Screen {...roleTab} />
      <Tab.Screen name="Alerts" component={AlertsScreen} options={getAlertsOptions(unreadCount)} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: {
    paddingTop: spacing.xs,
    borderTopWidth: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  label: { fontFamily: fonts.semiBold, fontWeight: 'normal', fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: fonts.bold, fontWeight: 'normal', fontSize: 11, backgroundColor: tones.danger.accent },
});
