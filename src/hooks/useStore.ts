import { useDispatch, useSelector, useStore } from 'react-redux';

import { selectCourse, selectIsSessionRunning, selectSettings } from '../stores/selectors';
import type { Settings } from '../domain/records';
import type { AppStore, RootState } from '../stores/store';

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();
const useAppStore = useStore.withTypes<AppStore>();

/** For screens that stay mounted behind the player: holds its value while a session runs. */
export function useSelectorOutsideSession<Value>(selector: (state: RootState) => Value): Value {
  const store = useAppStore();
  return useAppSelector(
    selector,
    (previous, next) => previous === next || selectIsSessionRunning(store.getState()),
  );
}

export function useCourse() {
  return useAppSelector(selectCourse);
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useAppSelector(state => selectSettings(state)[name]);
}
