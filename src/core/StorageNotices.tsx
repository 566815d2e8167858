import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AnnouncedNotice } from '../components/ui/Notice';
import { RaisedButton } from '../components/ui/RaisedButton';
import { Sheet } from '../components/ui/Sheet';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { t } from '../i18n';
import { updateRuntime } from '../stores/runtimeSlice';
import { COLUMN_STYLE, createStyles } from '../theme';

/** Shows a banner above `children` while saving fails, and a sheet once after a recovery. */
export function StorageNotices({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const hasWriteFailed = useAppSelector(state => state.runtime.hasWriteFailed);
  const hasRecoveryNotice = useAppSelector(state => state.runtime.hasRecoveryNotice);
  const dismissRecovery = () => dispatch(updateRuntime({ hasRecoveryNotice: false }));

  // The banner takes over the top inset from the screen below it.
  const screenInsets = useMemo(
    () => (hasWriteFailed ? { ...insets, top: 0 } : insets),
    [hasWriteFailed, insets],
  );

  return (
    <View style={styles.container}>
      {hasWriteFailed && (
        <View style={[styles.banner, { paddingTop: insets.top + 8 }]}>
          <AnnouncedNotice tone="error" {...t('faults.writeFailed', { returnObjects: true })} />
        </View>
      )}
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      {hasRecoveryNotice && (
        <Sheet onDismiss={dismissRecovery}>
          <AnnouncedNotice {...t('faults.recovered', { returnObjects: true })} />
          <RaisedButton label={t('common.continue')} onPress={dismissRecovery} />
        </Sheet>
      )}
    </View>
  );
}

const useStyles = createStyles(palette => ({
  container: { flex: 1, backgroundColor: palette.screenBackground },
  banner: { ...COLUMN_STYLE, paddingBottom: 8 },
}));
