import '@lib/i18n/polyfills';
// The system starts this without any screen, so it is defined as soon as the bundle loads.
import './background/alerts';

import { registerRootComponent } from 'expo';

import { App } from './App';

registerRootComponent(App);
