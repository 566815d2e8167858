import { useEffect, useState } from 'react';

import { App } from '../src/core/App';
import { DevControls } from './DevControls';
import { createEnvironment, IS_BROWSER } from './environment';
import { SCENARIO_NAMES } from './scenarios';

const environment = createEnvironment();
const searchParams = new URLSearchParams(IS_BROWSER ? window.location.search : '');
const hasControls = __DEV__ || searchParams.has('controls');

// The browser flows drive the fakes through this global.
Object.assign(globalThis, { ektuEnvironment: environment });

async function prepareStorage(): Promise<void> {
  const requestedName = searchParams.get('scenario');
  if (requestedName === null) return environment.restoreFakePurchase();

  const scenarioName = SCENARIO_NAMES.find(name => name === requestedName);
  if (!scenarioName) {
    throw new Error(`Unknown scenario "${requestedName}"; expected ${SCENARIO_NAMES.join(', ')}`);
  }
  await environment.applyScenario(scenarioName);
  // Without the parameter, a reload is a relaunch and keeps what the learner has done since.
  searchParams.delete('scenario');
  window.history.replaceState(null, '', `?${searchParams}`);
}

const storagePreparation = prepareStorage();

export function DevApp() {
  const [launchCount, setLaunchCount] = useState(0);
  const relaunchApp = () => setLaunchCount(count => count + 1);

  useEffect(() => {
    void storagePreparation.finally(() => setLaunchCount(1));
  }, []);

  return (
    <>
      {launchCount > 0 && <App key={launchCount} services={environment.services} />}
      {hasControls && <DevControls environment={environment} onRelaunch={relaunchApp} />}
    </>
  );
}
