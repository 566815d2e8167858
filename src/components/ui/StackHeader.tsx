import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useAppNavigation } from '../../hooks/useNavigation';
import { t } from '../../i18n';
import { COLUMN_STYLE, GAP, MIN_TOUCH_SIZE } from '../../theme';

export function HeaderRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

interface StackHeaderProps {
  title?: string;
  action?: 'back' | 'close';
}

export function StackHeader({ title, action = 'back' }: StackHeaderProps) {
  const navigation = useAppNavigation();
  return (
    <HeaderRow>
      <IconButton
        icon={action === 'back' ? 'chevron-back' : 'close'}
        label={t(`common.${action}`)}
        onPress={() => navigation.goBack()}
      />
      {title !== undefined && (
        <AppText role="heading" variant="heading" isCentered style={styles.centeredTitle}>
          {title}
        </AppText>
      )}
    </HeaderRow>
  );
}

export function TabHeader({ title }: { title: string }) {
  const navigation = useAppNavigation();
  return (
    <HeaderRow>
      <AppText role="heading" variant="display" style={styles.title}>
        {title}
      </AppText>
      <IconButton
        icon="settings-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  row: {
    ...COLUMN_STYLE,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
  },
  title: { flex: 1 },
  centeredTitle: { flex: 1, marginRight: MIN_TOUCH_SIZE + GAP },
});
