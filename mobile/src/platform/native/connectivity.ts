import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { ConnectivityAdapter } from '../connectivity';

// NetInfo would probe a Google URL. The app probes its own server instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Android reports a transport that NetInfo does not know, such as USB, as disconnected. */
function isPossiblyConnected({ type, isConnected }: NetInfoState): boolean {
  return isConnected !== false || type === 'unknown';
}

export const nativeConnectivity: ConnectivityAdapter = {
  subscribeToConnectivity(listener) {
    const unsubscribe = NetInfo.addEventListener((state) => listener(isPossiblyConnected(state)));
    // iOS sends no change to a suspended app, which would then stay offline on a working network.
    const appStateSubscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void NetInfo.refresh();
    });
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  },
};
