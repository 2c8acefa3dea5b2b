import { create } from 'zustand';

type ConnectionState = { isDeviceConnected: boolean; isServerReachable: boolean };

export const useConnectionStore = create<ConnectionState>(() => ({
  isDeviceConnected: true,
  isServerReachable: true,
}));

export function selectIsOnline(state: ConnectionState): boolean {
  return state.isDeviceConnected && state.isServerReachable;
}

export function useIsOnline(): boolean {
  return useConnectionStore(selectIsOnline);
}
