import './src/platform/native/intlPolyfills';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createNativeAdapters } from './src/platform/native/createNativeAdapters';

const adapters = createNativeAdapters({ isHttpsRequired: !__DEV__ });

registerRootComponent(() => createElement(App, { adapters }));
