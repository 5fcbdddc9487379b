import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { AccountPrompts } from '@/components/account/account-prompts';
import { TabBar } from '@/components/ui/tab-bar';
import type { Routes, TabRoutes } from '@/constants/routes';
import { useServices } from '@/context/services-context';
import { useTheme } from '@/context/theme-context';

import { AboutScreen } from './about';
import { CaptureScreen } from './capture';
import { EntryScreen } from './entry';
import { GoToScreen } from './go-to';
import { MapScreen } from './map';
import { PhotoScreen } from './photo';
import { PinDropScreen } from './pin-drop';
import { SettingsScreen } from './settings';
import { TimelineScreen } from './timeline';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<Routes>();
const NO_HEADER = { headerShown: false };

// `getComponent` leaves a screen's code unread until it is first opened.
function Tabs() {
  const erasures = useStore(useServices().erasures);
  return (
    <Tab.Navigator
      screenOptions={NO_HEADER}
      backBehavior="firstRoute"
      tabBar={(props) => props.state.index > 0 && <TabBar {...props} />}
    >
      <Tab.Screen name="Capture" component={CaptureScreen} />
      {/* Reset when an account leaves, so that none keeps its rows or a search. */}
      <Tab.Group navigationKey={`${erasures}`}>
        <Tab.Screen name="Timeline" getComponent={() => TimelineScreen} />
        <Tab.Screen name="Map" getComponent={() => MapScreen} />
        <Tab.Screen name="GoTo" getComponent={() => GoToScreen} />
      </Tab.Group>
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}

export function Navigation() {
  const { presence } = useServices();
  const { colors, scheme } = useTheme();
  const root = useNavigationContainerRef<Routes>();
  const [screen, setScreen] = useState<string | undefined>('Capture');
  // Each screen but the camera's brings its own background.
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.clear },
  };

  useEffect(
    () =>
      presence.onReturnFromLongAbsence(() =>
        root.navigate('Tabs', { screen: 'Capture' }, { pop: true }),
      ),
    [presence, root],
  );

  return (
    <NavigationContainer
      ref={root}
      theme={theme}
      documentTitle={{ enabled: false }}
      onStateChange={() => setScreen(root.getCurrentRoute()?.name)}
    >
      <Stack.Navigator screenOptions={NO_HEADER}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Entry" getComponent={() => EntryScreen} />
        <Stack.Screen
          name="Photo"
          getComponent={() => PhotoScreen}
          options={{ animation: 'fade' }}
        />
        <Stack.Screen name="PinDrop" getComponent={() => PinDropScreen} />
        <Stack.Screen name="About" getComponent={() => AboutScreen} />
      </Stack.Navigator>
      <AccountPrompts onCamera={screen === 'Capture'} />
    </NavigationContainer>
  );
}
