import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsShortWindow } from '../components/common/useIsShortWindow';
import { SettingsScreen } from '../screens/SettingsScreen';
import { colors } from '../theme/colors';
import { sizes, spacing } from '../theme/layout';
import { typography } from '../theme/typography';
import { WorkoutsTab } from './WorkoutsTab';

const Tabs = createBottomTabNavigator<{ Workouts: undefined; Settings: undefined }>();

const WORKOUTS_OPTIONS: BottomTabNavigationOptions = {
  tabBarAccessibilityLabel: 'Workouts',
  tabBarIcon: ({ color }) => <Route size={22} color={color} />,
};

const SETTINGS_OPTIONS: BottomTabNavigationOptions = {
  tabBarAccessibilityLabel: 'Settings',
  tabBarIcon: ({ color }) => <Settings size={22} color={color} />,
};

export function MainTabs(): ReactElement {
  const isShortWindow = useIsShortWindow();
  const height =
    (isShortWindow ? sizes.touchTarget + spacing.xs : sizes.tabBar) + useSafeAreaInsets().bottom;
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.action,
        tabBarInactiveTintColor: colors.muted,
        // The bar's height is fixed, so a scaled label would be clipped.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: typography.micro,
        tabBarStyle: { height, paddingTop: spacing.xxs },
      }}
    >
      <Tabs.Screen name="Workouts" component={WorkoutsTab} options={WORKOUTS_OPTIONS} />
      <Tabs.Screen name="Settings" component={SettingsScreen} options={SETTINGS_OPTIONS} />
    </Tabs.Navigator>
  );
}
