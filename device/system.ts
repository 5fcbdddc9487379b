import { Appearance, BackHandler, Linking } from 'react-native';

import type { Settings } from '@/domain/settings';

export type System = {
  /** The app's page in the phone's Settings. */
  openSettings(): Promise<void>;
  /** Has the keyboard and other system views follow the app's theme. */
  applyTheme(theme: Settings['theme']): void;
  /** Takes over Android's back button, until the returned function is called. */
  interceptBack(handler: () => void): () => void;
};

export const system: System = {
  openSettings: () => Linking.openSettings(),
  applyTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  interceptBack(handler) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handler();
      return true;
    });
    return () => subscription.remove();
  },
};
