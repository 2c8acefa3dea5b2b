import { createSignalSocket, getRetryDelayMs } from './signalSocket';

class FakeWebSocket {
  static instances: FakeWebSocket[] = [];
  onopen?: () => void;
  onclose?: () => void;
  onmessage?: (event: { data: string }) => void;

  constructor() {
    FakeWebSocket.instances.push(this);
  }

  close() {
    this.onclose?.();
  }
}

const onChange = jest.fn();
const getLatestSocket = () => FakeWebSocket.instances.at(-1)!;

function openSignalSocket() {
  const signalSocket = createSignalSocket(() => 'ws://127.0.0.1/socket', onChange);
  signalSocket.openSocket();
  return signalSocket;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  onChange.mockClear();
  FakeWebSocket.instances = [];
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
});

afterEach(() => jest.useRealTimers());

test('the retry delay doubles up to a limit, scaled by the jitter', () => {
  expect([0, 1, 2, 2000].map(getRetryDelayMs)).toEqual([2_000, 4_000, 8_000, 60_000]);
});

test('connecting reports a change, since signals may have been missed', () => {
  openSignalSocket();

  getLatestSocket().onopen?.();

  expect(onChange).toHaveBeenCalledTimes(1);
});

test('a burst of signals reports one change, after the jitter', () => {
  openSignalSocket();

  getLatestSocket().onmessage?.({ data: '{"maxDelayMs": 1000}' });
  getLatestSocket().onmessage?.({ data: '{"maxDelayMs": 1000}' });
  jest.advanceTimersByTime(499);
  const earlyCallCount = onChange.mock.calls.length;
  jest.runAllTimers();

  expect([earlyCallCount, onChange.mock.calls.length]).toEqual([0, 1]);
});

test('an unreadable signal still reports a change', () => {
  openSignalSocket();

  getLatestSocket().onmessage?.({ data: '<html>' });
  jest.runAllTimers();

  expect(onChange).toHaveBeenCalledTimes(1);
});

test('a server that drops each connection at once is retried with backoff', () => {
  openSignalSocket();

  const delays = [1, 2, 3].map(() => {
    const closedAt = Date.now();
    getLatestSocket().onopen?.();
    getLatestSocket().close();
    jest.runAllTimers();
    return Date.now() - closedAt;
  });

  expect(delays).toEqual([2_000, 4_000, 8_000]);
});

test('a socket that the app closed does not reconnect', () => {
  openSignalSocket().closeSocket();

  jest.runAllTimers();

  expect(FakeWebSocket.instances).toHaveLength(1);
});
