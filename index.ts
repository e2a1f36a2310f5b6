import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createPhoneDevice } from './src/lib/createPhoneDevice';

const device = createPhoneDevice();

registerRootComponent(() => createElement(App, { device }));
