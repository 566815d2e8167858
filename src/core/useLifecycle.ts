import { useEffect } from 'react';
import { AppState } from 'react-native';

import { getDayStartAfter } from '../domain/dates';
import { useServices } from '../hooks/useServices';
import { useAppDispatch } from '../hooks/useStore';
import { refreshClock } from '../stores/clock';
import { handleForeground } from '../stores/lifecycle';
import { pausePracticeTimer } from '../stores/practiceTimer';
import { checkEntitlement } from '../stores/subscription';

/** Keeps the store in step with launch, foreground, background, midnight and the app store. */
export function useLifecycle() {
  const dispatch = useAppDispatch();
  const { billing, getNow } = useServices();

  useEffect(() => {
    let midnightTimer: ReturnType<typeof setTimeout> | undefined;

    function scheduleMidnightRefresh() {
      const now = getNow();
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(
        () => {
          dispatch(refreshClock());
          scheduleMidnightRefresh();
        },
        getDayStartAfter(now, 1).getTime() - now.getTime(),
      );
    }

    function enterForeground() {
      dispatch(handleForeground());
      scheduleMidnightRefresh();
    }

    enterForeground();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') enterForeground();
      else dispatch(pausePracticeTimer());
    });
    return () => {
      subscription.remove();
      clearTimeout(midnightTimer);
    };
  }, [dispatch, getNow]);

  useEffect(() => billing.subscribe(() => void dispatch(checkEntitlement())), [billing, dispatch]);
}
