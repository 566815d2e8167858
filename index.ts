import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/core/App';
import { createDeviceServices } from './src/services/deviceServices';

// App hides it once fonts and stored records have loaded. With inlineRequires, only the entry
// module is certain to run before the first render.
void SplashScreen.preventAutoHideAsync();

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));
