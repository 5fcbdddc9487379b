import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

/** Each reports the present state and then every change, for as long as the app runs. */
export type Signals = {
  watchForeground(listener: (foreground: boolean) => void): void;
  watchNetwork(listener: (online: boolean) => void): void;
};

export const signals: Signals = {
  watchForeground(listener) {
    // iOS is only `inactive` under a permission prompt or Control Centre, and still on screen.
    const report = (state: string) => listener(state !== 'background');
    report(AppState.currentState);
    AppState.addEventListener('change', report);
  },

  watchNetwork(listener) {
    const report = (state: NetworkState) => listener(state.isConnected !== false);
    // Android's listener says nothing when the app starts offline.
    getNetworkStateAsync().then(report, () => {});
    addNetworkStateListener(report);
  },
};
