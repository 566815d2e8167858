import { useEffect, useState } from 'react';

import type { Fault } from '../components/screens/FaultScreen';
import { NewerFormatError } from '../domain/recordFormat';
import type { Services } from '../services/types';
import { openStore } from '../stores/lifecycle';
import type { AppStore } from '../stores/store';

type Startup = { store: AppStore } | { fault: Fault };

/** `startup` is null until the first attempt to open the store has settled. */
export function useStartup(services: Services) {
  const [startup, setStartup] = useState<Startup | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const opening = openStore(services).then(
      ({ store, closeStore }) => {
        if (isCurrent) setStartup({ store });
        return closeStore;
      },
      (error: unknown) => {
        if (isCurrent)
          setStartup({ fault: error instanceof NewerFormatError ? 'newerFormat' : 'readError' });
      },
    );
    return () => {
      isCurrent = false;
      void opening.then(closeStore => closeStore?.());
    };
  }, [services, attemptCount]);

  return { startup, retryStartup: () => setAttemptCount(attemptCount + 1) };
}
