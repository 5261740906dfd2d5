import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createNativeAdapters } from './src/adapters/create-native-adapters';
import { App } from './src/App';
import { parseApiUrl } from './src/lib/parse-api-url';
import { defineBackgroundTask } from './src/services/background/define-background-task';
import { createServices } from './src/services/create-services';

const services = createServices({
  adapters: createNativeAdapters(),
  apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { isRelease: !__DEV__ }),
});

defineBackgroundTask(services);
registerRootComponent(() => createElement(App, { services }));
