import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { AboutScreen } from '../screens/AboutScreen';
import { HarvestDetailScreen } from '../screens/HarvestDetailScreen';
import { HarvestEditorScreen } from '../screens/HarvestEditorScreen';
import { PatternTripsScreen } from '../screens/PatternTripsScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { PhotoViewerScreen } from '../screens/PhotoViewerScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SightingDetailScreen } from '../screens/SightingDetailScreen';
import { SightingEditorScreen } from '../screens/SightingEditorScreen';
import { SignDetailScreen } from '../screens/SignDetailScreen';
import { SignEditorScreen } from '../screens/SignEditorScreen';
import { SpotDetailScreen } from '../screens/SpotDetailScreen';
import { SpotEditorScreen } from '../screens/SpotEditorScreen';
import { TripDetailScreen } from '../screens/TripDetailScreen';
import { TripEditorScreen } from '../screens/TripEditorScreen';
import { MainTabs } from './MainTabs';
import type { RootStackParamList } from './routeParams';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootStack(): ReactElement {
  const isMotionReduced = useReducedMotion();
  // No screen uses a native modal presentation, which would cover the portal that sheets render in.
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="TripDetail" getComponent={() => TripDetailScreen} />
      <Stack.Screen name="SightingDetail" getComponent={() => SightingDetailScreen} />
      <Stack.Screen name="HarvestDetail" getComponent={() => HarvestDetailScreen} />
      <Stack.Screen name="SignDetail" getComponent={() => SignDetailScreen} />
      <Stack.Screen name="SpotDetail" getComponent={() => SpotDetailScreen} />
      <Stack.Screen name="PatternTrips" getComponent={() => PatternTripsScreen} />
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      <Stack.Screen name="About" getComponent={() => AboutScreen} />
      <Stack.Group
        screenOptions={{
          animation: isMotionReduced ? 'none' : 'fade_from_bottom',
          animationDuration: 200,
          // A full-screen back swipe would compete with paging photos and scrolling chips.
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Screen name="TripEditor" getComponent={() => TripEditorScreen} />
        <Stack.Screen name="SightingEditor" getComponent={() => SightingEditorScreen} />
        <Stack.Screen name="HarvestEditor" getComponent={() => HarvestEditorScreen} />
        <Stack.Screen name="SignEditor" getComponent={() => SignEditorScreen} />
        <Stack.Screen name="SpotEditor" getComponent={() => SpotEditorScreen} />
        <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} />
        <Stack.Screen name="PhotoViewer" getComponent={() => PhotoViewerScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
