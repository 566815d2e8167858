import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import type { ColorName } from '../../theme';

export function StatisticsCard({ children }: { children: ReactNode }) {
  return <Card style={styles.card}>{children}</Card>;
}

interface StatisticProps {
  label: string;
  value: string | number;
  /** Shown in place of `value` while a count-up runs. */
  displayValue?: string;
  color?: ColorName;
}

export function Statistic({ label, value, displayValue, color }: StatisticProps) {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.statistic}>
      <AppText variant="title" color={color} style={styles.value}>
        {displayValue ?? value}
      </AppText>
      <AppText variant="caption" color="foregroundSecondary">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    paddingVertical: 14,
    paddingHorizontal: 8,
  },
  statistic: { flexGrow: 1, minWidth: '20%', alignItems: 'center' },
  value: { fontSize: 26, lineHeight: 32, fontVariant: ['tabular-nums'] },
});
