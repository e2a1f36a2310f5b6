import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '../src/App';
import { createPreviewDevice } from './createPreviewDevice';

const device = createPreviewDevice();

registerRootComponent(() => createElement(App, { device }));
