// The dev entry point: the phone app in a browser, with stand-ins for the device.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '../../mobile/src/App';
import { createPreviewAdapters } from './browser';

// `DEMO_INSTALL_ID` of `dev/demo/district.py`, which owns some of the demo's reports and bookings.
const DEMO_INSTALL_ID = '7111a000-0000-4000-8000-000000000001';
const SETTINGS_KEY = 'store:settings';

if (!localStorage.getItem(SETTINGS_KEY)) {
  const state = { installId: DEMO_INSTALL_ID };
  localStorage.setItem(SETTINGS_KEY, JSON.stringify({ version: 1, state }));
}

// Browser tests each have a server of their own, and store its address.
const apiUrl = localStorage.getItem('preview:apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? '';
const platformAdapters = createPreviewAdapters();

// The console and browser tests control the stand-ins: `device.connectivity.setConnected(false)`.
Object.assign(window, { device: platformAdapters });

registerRootComponent(() => <App apiUrl={apiUrl} platformAdapters={platformAdapters} />);
