import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { nativeConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  { type: 'wifi', isConnected: true, expected: true },
  { type: 'none', isConnected: false, expected: false },
  { type: 'unknown', isConnected: null, expected: true },
  { type: 'unknown', isConnected: false, expected: true },
])('type $type with isConnected $isConnected reports $expected', ({ expected, ...state }) => {
  const listener = jest.fn();
  nativeConnectivity.subscribeToConnectivity(listener);
  const [reportState] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;

  reportState(state as NetInfoState);

  expect(listener).toHaveBeenLastCalledWith(expected);
});

test('a return to the foreground reads the state again', () => {
  nativeConnectivity.subscribeToConnectivity(jest.fn());
  const [, reportStatus] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  reportStatus('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
