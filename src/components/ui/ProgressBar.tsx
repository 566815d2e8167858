import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';

import { useIsMotionReduced } from '../../hooks/useMotion';
import { usePalette } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  color?: 'accent' | 'success';
  height?: number;
}

/** Fills the free width of a row. The text beside it gives the value to screen readers. */
export function ProgressBar({ progress, color = 'accent', height = 6 }: ProgressBarProps) {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.container}>
      <Bar
        progress={progress}
        width={null}
        height={height}
        borderWidth={0}
        borderRadius={height / 2}
        color={palette[color]}
        unfilledColor={palette.outline}
        animated={!useIsMotionReduced()}
        useNativeDriver
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
