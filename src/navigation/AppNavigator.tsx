import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { CameraClockScreen } from '../screens/CameraClockScreen';
import { CorrectionHistoryScreen } from '../screens/CorrectionHistoryScreen';
import { CorrectionsScreen } from '../screens/CorrectionsScreen';
import { ExportHistoryScreen } from '../screens/ExportHistoryScreen';
import { GpxExportScreen } from '../screens/GpxExportScreen';
import { GpxReviewScreen } from '../screens/GpxReviewScreen';
import { LicensesScreen } from '../screens/LicensesScreen';
import { LinkAlbumScreen } from '../screens/LinkAlbumScreen';
import { MediaViewerScreen } from '../screens/MediaViewerScreen';
import { MissingLocationsScreen } from '../screens/MissingLocationsScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { OverlayDefaultsScreen } from '../screens/OverlayDefaultsScreen';
import { OverlayEditorScreen } from '../screens/OverlayEditorScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { RouteMapScreen } from '../screens/RouteMapScreen';
import { TermsScreen } from '../screens/TermsScreen';
import { WorkoutDetailScreen } from '../screens/WorkoutDetailScreen';
import { useAppSelector } from '../store/hooks';
import { selectSettings } from '../store/settings';
import { colors } from '../theme/colors';
import { MainTabs } from './MainTabs';
import type { AppStackParams } from './types';

const Stack = createNativeStackNavigator<AppStackParams>();

/** For screens with horizontal drags, which the full-screen back swipe of iOS 26 would take. */
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.action,
    background: colors.page,
    card: colors.page,
    border: colors.hairline,
  },
};

export function AppNavigator(): ReactElement {
  const hasCompletedOnboarding = useAppSelector(
    state => selectSettings(state).hasCompletedOnboarding,
  );
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        {hasCompletedOnboarding ? (
          <Stack.Screen name="MainTabs" component={MainTabs} />
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        <Stack.Screen name="WorkoutDetail" component={WorkoutDetailScreen} />
        <Stack.Screen name="RouteMap" component={RouteMapScreen} options={EDGE_SWIPE_ONLY} />
        <Stack.Screen name="MediaViewer" component={MediaViewerScreen} options={EDGE_SWIPE_ONLY} />
        <Stack.Screen name="MissingLocations" component={MissingLocationsScreen} />
        <Stack.Screen name="Corrections" component={CorrectionsScreen} options={EDGE_SWIPE_ONLY} />
        <Stack.Screen name="CameraClock" component={CameraClockScreen} options={EDGE_SWIPE_ONLY} />
        <Stack.Screen name="CorrectionHistory" component={CorrectionHistoryScreen} />
        <Stack.Screen
          name="OverlayEditor"
          component={OverlayEditorScreen}
          options={EDGE_SWIPE_ONLY}
        />
        <Stack.Screen
          name="OverlayDefaults"
          component={OverlayDefaultsScreen}
          options={EDGE_SWIPE_ONLY}
        />
        <Stack.Screen name="GpxExport" component={GpxExportScreen} />
        <Stack.Screen name="GpxReview" component={GpxReviewScreen} />
        <Stack.Screen name="LinkAlbum" component={LinkAlbumScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="ExportHistory" component={ExportHistoryScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Terms" component={TermsScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
