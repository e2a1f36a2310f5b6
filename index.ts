import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createPhoneDevice } from './src/lib/createPhoneDevice';

// This defines the background task, so it must stay at module scope.
const device = createPhoneDevice();

registerRootComponent(() => createElement(App, { device }));
