import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createNativeAdapters } from './src/platform/native';
import { defineBackgroundTask } from './src/platform/native/backgroundTasks';
import { runBackgroundSync } from './src/sync/runBackgroundSync';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');

const environment = { apiUrl, platformAdapters: createNativeAdapters() };

// At module scope: the system starts a background run without mounting any component.
defineBackgroundTask(() => runBackgroundSync(environment));
registerRootComponent(() => createElement(App, environment));
