import { renderAsync, screen } from '@testing-library/react-native';

import { App } from '../core/App';
import type { Services } from '../services/types';
import { createFakeServices, type AppOptions, type FakeServices } from './fakeServices';

export async function launchApp(services: Services) {
  await renderAsync(<App services={services} />);
}

export async function relaunchApp(services: Services) {
  await screen.unmountAsync();
  await launchApp(services);
}

/** For a test that needs no fake changed before the launch. */
export async function renderApp(options?: AppOptions): Promise<FakeServices> {
  const services = await createFakeServices(options);
  await launchApp(services);
  return services;
}
