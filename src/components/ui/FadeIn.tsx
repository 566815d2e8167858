import { useMemo } from 'react';
import { Animated, type ViewProps } from 'react-native';

import { useTimedValue } from '../../hooks/useMotion';

interface FadeInProps extends ViewProps {
  /** How far below its final position the content starts. */
  offset?: number;
  durationMs?: number;
}

export function FadeIn({ offset = 14, durationMs = 320, style, ...viewProps }: FadeInProps) {
  const opacity = useTimedValue(1, durationMs, 0);
  // A new interpolation would rebuild the native animation graph on each render.
  const translateY = useMemo(
    () => opacity.interpolate({ inputRange: [0, 1], outputRange: [offset, 0] }),
    [opacity, offset],
  );
  return <Animated.View style={[style, { opacity, transform: [{ translateY }] }]} {...viewProps} />;
}
