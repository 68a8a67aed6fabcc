import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useAlertPages } from '../api/alerts/hooks';
import { guardScreen } from '../components/CrashBoundary';
import { useIsDesk } from '../components/ui';
import { useIsAdmin } from '../hooks/contexts';
import { CasesScreen } from '../screens/cases/CasesScreen';
import { AlertsScreen } from '../screens/notifications/AlertsScreen';
import { OverviewScreen } from '../screens/office/OverviewScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { StaffScreen } from '../screens/staff/StaffScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs() {
  const isAdmin = useIsAdmin();
  const isDesk = useIsDesk();
  // Loaded before its tab is opened, so that the list is there with no signal.
  useAlertPages(false);
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={guardScreen}
      tabBar={({ state, navigation }) =>
        isDesk ? null : (
          <TabBar
            active={state.routes[state.index]?.name}
            onChoose={name => navigation.navigate(name, undefined, { merge: true })}
          />
        )
      }
    >
      <Tab.Screen name="Cases" component={CasesScreen} />
      {isAdmin ? <Tab.Screen name="Overview" component={OverviewScreen} /> : null}
      {isAdmin ? <Tab.Screen name="Staff" component={StaffScreen} /> : null}
      <Tab.Screen name="Notifications" component={AlertsScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
