import { useLayoutEffect } from 'react';

import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './RootNavigator';
import { StorageNotices } from './StorageNotices';
import { ThemeProvider } from './ThemeProvider';
import { useLifecycle } from './useLifecycle';
import { useServices } from '../hooks/useServices';
import { useAppDispatch, useSetting } from '../hooks/useStore';
import { discardSession } from '../stores/sessionProgress';

export function LoadedApp() {
  const dispatch = useAppDispatch();
  const { setNativeTheme } = useServices();
  const theme = useSetting('theme');
  useLayoutEffect(() => setNativeTheme(theme), [setNativeTheme, theme]);
  useLifecycle();

  return (
    <ThemeProvider theme={theme}>
      <StorageNotices>
        <ErrorBoundary onError={() => dispatch(discardSession())}>
          <RootNavigator />
        </ErrorBoundary>
      </StorageNotices>
    </ThemeProvider>
  );
}
