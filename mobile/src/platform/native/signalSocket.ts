import * as z from 'zod';

const FIRST_RETRY_DELAY_MS = 4_000;
const MAX_RETRY_DELAY_MS = 120_000;
// A connection that ends sooner counts as failed, so a flapping server still gets the backoff.
const STABLE_CONNECTION_MS = 30_000;

const zSignal = z.object({ maxDelayMs: z.number().nonnegative() });

export type SignalSocket = { openSocket: () => void; closeSocket: () => void };

/** Exponential backoff with full jitter: a restart of the server drops every device at once. */
export function getRetryDelayMs(failureCount: number): number {
  return Math.random() * Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
}

function parseMaxDelayMs(data: unknown): number {
  try {
    return zSignal.parse(JSON.parse(String(data))).maxDelayMs;
  } catch {
    return FIRST_RETRY_DELAY_MS;
  }
}

/** Calls `onChange` when the server's log may have grown: on connect, and after each signal. */
export function createSignalSocket(getUrl: () => string, onChange: () => void): SignalSocket {
  let socket: WebSocket | undefined;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let signalTimer: ReturnType<typeof setTimeout> | undefined;

  function handleSignal(event: { data?: unknown }): void {
    // The server scales the delay with its number of sockets, to spread the devices' requests.
    const delayMs = Math.random() * parseMaxDelayMs(event.data);
    signalTimer ??= setTimeout(() => {
      signalTimer = undefined;
      onChange();
    }, delayMs);
  }

  function openSocket(): void {
    if (socket) return;
    clearTimeout(retryTimer);
    let openedAt = Infinity;
    socket = new WebSocket(getUrl());
    socket.onopen = () => {
      openedAt = Date.now();
      onChange();
    };
    socket.onmessage = handleSignal;
    // A close event follows every error.
    socket.onerror = () => undefined;
    socket.onclose = () => {
      socket = undefined;
      if (Date.now() - openedAt >= STABLE_CONNECTION_MS) failureCount = 0;
      retryTimer = setTimeout(openSocket, getRetryDelayMs(failureCount));
      failureCount += 1;
    };
  }

  function closeSocket(): void {
    clearTimeout(retryTimer);
    clearTimeout(signalTimer);
    signalTimer = undefined;
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
  }

  return { openSocket, closeSocket };
}
