import '@lib/i18n/polyfills';
// The system starts these without any screen, so they are defined as soon as the bundle loads.
import './background/alerts';
import './background/location';

import { registerRootComponent } from 'expo';

import { App } from './App';

registerRootComponent(App);
