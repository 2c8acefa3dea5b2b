import { onlineManager } from '@tanstack/react-query';
import { type ReactElement } from 'react';
import { create } from 'zustand';

import { queryClient } from '../../mobile/src/api/queryClient';
import { App } from '../../mobile/src/App';
import { useDialogStore } from '../../mobile/src/components/Dialog';
import { useToastStore } from '../../mobile/src/components/Toast';
import type { AppEnvironment } from '../../mobile/src/initializeApp';
import { useConnectionStore } from '../../mobile/src/storage/connectionStore';
import { createPreviewAdapters } from './browser';

const useEnvironmentStore = create<{ environment?: AppEnvironment }>(() => ({}));

/** Mounts the app at the page's URL, with new stand-ins and the stores in `localStorage`. */
export function startApp(): void {
  // Browser tests each have a server of their own, and store its address.
  const apiUrl = localStorage.getItem('preview:apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? '';
  const platformAdapters = createPreviewAdapters();
  // The console and browser tests control the stand-ins: `device.connectivity.setConnected(false)`.
  Object.assign(window, { device: platformAdapters });
  useConnectionStore.setState(useConnectionStore.getInitialState());
  onlineManager.setOnline(true);
  useEnvironmentStore.setState({ environment: { apiUrl, platformAdapters } });
}

/** Unmounts the app. With `startApp`, this is a restart that does not parse the bundle again. */
export async function stopApp({ clearsCache }: { clearsCache: boolean }): Promise<void> {
  useEnvironmentStore.setState({ environment: undefined });
  // React commits the unmount before the next macrotask.
  await new Promise((resolve) => setTimeout(resolve));
  useDialogStore.setState({ dialog: undefined });
  useToastStore.setState({ toast: undefined });
  if (clearsCache) queryClient.clear();
}

export function PreviewRoot(): ReactElement | null {
  const { environment } = useEnvironmentStore();
  return environment ? <App {...environment} /> : null;
}
