import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { createStyles } from '../../theme';

export function Section({ title, children }: { title: string; children?: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="label" color="accentForeground" style={styles.title}>
          {title}
        </AppText>
        <View style={styles.rule} />
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(palette => ({
  section: { gap: 10, marginTop: 8 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flexShrink: 1 },
  rule: { flex: 1, height: 1, backgroundColor: palette.outline },
}));
