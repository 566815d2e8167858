import { Animated, View } from 'react-native';

import { useTimedValue } from '../../hooks/useMotion';
import { useScreenSize } from '../../hooks/useScreenSize';
import { createStyles, RADIUS, usePalette } from '../../theme';
import { Alpona } from '../ui/Alpona';
import { Icon, type IconName } from '../ui/Icon';

const BLOOM_DURATION_MS = 1100;
const PETAL_COLORS = ['accent', 'success', 'error'] as const;

interface SummaryEmblemProps {
  icon: IconName;
  isSuccess: boolean;
  /** How many petals burst from the emblem. A greater milestone gets more. */
  petalCount: number;
}

export function SummaryEmblem({ icon, isSuccess, petalCount }: SummaryEmblemProps) {
  const styles = useStyles();
  const palette = usePalette();
  const size = useScreenSize().isShort ? 112 : 200;
  const progress = useTimedValue(1, BLOOM_DURATION_MS, 0);
  const interpolate = (...outputRange: number[] | string[]) =>
    progress.interpolate({ inputRange: [0, 1], outputRange });
  const petalOpacity = progress.interpolate({ inputRange: [0, 0.8, 1], outputRange: [1, 1, 0] });

  return (
    <View aria-hidden style={styles.container}>
      {Array.from({ length: petalCount }, (_, index) => (
        <Animated.View
          key={index}
          style={[
            styles.petal,
            {
              backgroundColor: palette[PETAL_COLORS[index % PETAL_COLORS.length] ?? 'accent'],
              opacity: petalOpacity,
              transform: [
                { rotate: `${(360 * index) / petalCount}deg` },
                { translateY: interpolate(0, size * (index % 2 === 0 ? 0.9 : 0.68)) },
              ],
            },
          ]}
        />
      ))}
      <Animated.View
        style={{
          transform: [{ scale: interpolate(0.6, 1) }, { rotate: interpolate('-45deg', '0deg') }],
        }}
      >
        <Alpona size={size} />
      </Animated.View>
      <View
        style={[
          styles.center,
          { width: size * 0.28, height: size * 0.28 },
          isSuccess && styles.success,
        ]}
      >
        <Icon name={icon} size={size * 0.15} color={isSuccess ? 'onStatus' : 'accentForeground'} />
      </View>
    </View>
  );
}

const useStyles = createStyles(palette => ({
  container: { alignItems: 'center', justifyContent: 'center' },
  petal: {
    position: 'absolute',
    width: 12,
    height: 12,
    borderTopLeftRadius: 10,
    borderBottomRightRadius: 10,
  },
  center: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: palette.accentContainer,
  },
  success: { backgroundColor: palette.success },
}));
