import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '../src/App';
import { startRuntime } from '../src/services/session/createRuntime';
import { createPreviewDevice } from './createPreviewDevice';

const device = createPreviewDevice();
const runtime = startRuntime(device);

registerRootComponent(() => createElement(App, { device, runtime }));
