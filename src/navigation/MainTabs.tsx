import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppIcon, type IconSource } from '../components/common/AppIcon';
import { JournalMapScreen } from '../screens/JournalMapScreen';
import { PatternsScreen } from '../screens/PatternsScreen';
import { SpotsScreen } from '../screens/SpotsScreen';
import { TodayScreen } from '../screens/TodayScreen';
import { TripsScreen } from '../screens/TripsScreen';
import { palette, typeScale } from '../theme';
import type { TabParamList } from './routeParams';

const Tab = createBottomTabNavigator<TabParamList>();
const TAB_BAR_HEIGHT = 56;

const TAB_ICONS: Record<keyof TabParamList, IconSource> = {
  Trips: 'notebook-outline',
  Map: 'map-outline',
  Today: 'weather-partly-cloudy',
  Patterns: 'chart-box-outline',
  Spots: 'map-marker-star-outline',
};

function createTabOptions(routeName: keyof TabParamList, bottomInset: number): BottomTabNavigationOptions {
  return {
    headerShown: false,
    tabBarAccessibilityLabel: routeName,
    tabBarActiveTintColor: palette.primary,
    tabBarInactiveTintColor: palette.caption,
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: { ...typeScale.tick, fontWeight: 'normal' },
    tabBarStyle: { height: TAB_BAR_HEIGHT + bottomInset },
    tabBarIcon: ({ focused }) => (
      <AppIcon icon={TAB_ICONS[routeName]} color={focused ? 'primary' : 'caption'} />
    ),
  };
}

export function MainTabs(): ReactElement {
  const insets = useSafeAreaInsets();
  // With inline requires, getComponent defers a screen's modules until its first visit.
  return (
    <Tab.Navigator screenOptions={({ route }) => createTabOptions(route.name, insets.bottom)}>
      <Tab.Screen name="Trips" component={TripsScreen} />
      <Tab.Screen name="Map" getComponent={() => JournalMapScreen} />
      <Tab.Screen name="Today" getComponent={() => TodayScreen} />
      <Tab.Screen name="Patterns" getComponent={() => PatternsScreen} />
      <Tab.Screen name="Spots" getComponent={() => SpotsScreen} />
    </Tab.Navigator>
  );
}
