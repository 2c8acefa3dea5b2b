// The dev entry point: the phone app in a browser, with stand-ins for the device.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { PreviewRoot, startApp, stopApp } from './PreviewRoot';

// `DEMO_INSTALL_ID` of `dev/demo/district.py`, which owns some of the demo's reports and bookings.
const DEMO_INSTALL_ID = '7111a000-0000-4000-8000-000000000001';
const SETTINGS_KEY = 'store:settings';

if (!localStorage.getItem(SETTINGS_KEY)) {
  const state = { installId: DEMO_INSTALL_ID };
  localStorage.setItem(SETTINGS_KEY, JSON.stringify({ version: 1, state }));
}

// The screen catalogue in `e2e/catalogue` restarts the app for each screen.
Object.assign(window, { preview: { startApp, stopApp } });

startApp();
registerRootComponent(PreviewRoot);
