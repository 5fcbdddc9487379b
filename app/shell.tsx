import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { CrashGuard } from '@/components/ui/crash-guard';
import { ErrorPage } from '@/components/ui/error-page';
import { SheetHost } from '@/components/ui/sheet-host';
import { Toasts } from '@/components/ui/toasts';
import { AccountPromptProvider } from '@/context/account-prompt-context';
import { ServicesProvider, useServices } from '@/context/services-context';
import { ThemeProvider, useTheme } from '@/context/theme-context';
import type { Services } from '@/services/services';

import { Navigation } from './navigation';

function Screens() {
  const { diary, stores } = useServices();
  const { scheme } = useTheme();
  const diaryFailed = useStore(diary.state, (state) => state === 'failed');
  const [settingsLoaded, setSettingsLoaded] = useState(false);

  // Only the settings are waited for, so that no frame has the wrong theme or language.
  useEffect(() => {
    if (settingsLoaded) hideSplash();
    else void stores.settings.loaded.then(() => setSettingsLoaded(true));
  }, [settingsLoaded, stores]);

  if (!settingsLoaded) return null;
  return (
    <CrashGuard>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <SheetHost>
        {diaryFailed ? <ErrorPage kind="diaryError" onRetry={diary.open} /> : <Navigation />}
      </SheetHost>
      <Toasts />
    </CrashGuard>
  );
}

/** Everything above the camera: the providers, the screens, and their sheets and toasts. */
export function Shell({ services }: { services: Services }) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ServicesProvider services={services}>
        <ThemeProvider>
          <AccountPromptProvider>
            <Screens />
          </AccountPromptProvider>
        </ThemeProvider>
      </ServicesProvider>
    </SafeAreaProvider>
  );
}
