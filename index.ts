import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createPhoneDevice } from './src/lib/createPhoneDevice';
import { startRuntime } from './src/services/session/createRuntime';

// This defines the background task, so it must stay at module scope.
const device = createPhoneDevice();
const runtime = startRuntime(device);

registerRootComponent(() => createElement(App, { device, runtime }));
