import { onlineManager } from '@tanstack/react-query';
import i18next from 'i18next';

import { probeServer } from '../api/apiClient';
import { getPlatformAdapters } from '../platform';
import { selectIsOnline, useConnectionStore } from '../storage/connectionStore';

const PROBE_INTERVAL_MS = 5_000;

/** Keeps the connection store current, and calls `onReconnect` when the app is online again. */
export function monitorConnection(onReconnect: () => void): () => void {
  const { connectivity, screenReader } = getPlatformAdapters();

  const unsubscribeStore = useConnectionStore.subscribe((state, previousState) => {
    const isOnline = selectIsOnline(state);
    if (isOnline === selectIsOnline(previousState)) return;
    onlineManager.setOnline(isOnline);
    screenReader.announceText(i18next.t(isOnline ? 'common.backOnline' : 'common.offline'));
    if (isOnline) onReconnect();
  });
  const unsubscribeDevice = connectivity.subscribeToConnectivity((isDeviceConnected) => {
    useConnectionStore.setState({ isDeviceConnected });
    probeUnreachableServer();
  });
  const probeTimer = setInterval(probeUnreachableServer, PROBE_INTERVAL_MS);

  return () => {
    unsubscribeStore();
    unsubscribeDevice();
    clearInterval(probeTimer);
  };
}

export function probeUnreachableServer(): void {
  const { isDeviceConnected, isServerReachable } = useConnectionStore.getState();
  if (isDeviceConnected && !isServerReachable) void probeServer();
}
