import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';

export type TabRoutes = Record<'Capture' | 'Timeline' | 'Map' | 'GoTo' | 'Settings', undefined>;

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  Entry: { id: string };
  Photo: { id: string };
  PinDrop: { id: string };
  About: undefined;
};

export type ScreenProps<Name extends keyof Routes> = { route: RouteProp<Routes, Name> };

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how React Navigation is typed
    interface RootParamList extends Routes {}
  }
}
