import NetInfo from '@react-native-community/netinfo';

import type { ConnectivityAdapter } from '../connectivity';

// NetInfo would probe a Google URL. The app probes its own server instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const nativeConnectivity: ConnectivityAdapter = {
  subscribeToConnectivity: (listener) =>
    // `isConnected` is null while the state is unknown.
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
