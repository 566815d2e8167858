import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette, type ColorName } from '../../theme';
import { ALPONA_FILL_PATH, ALPONA_STROKE_PATH } from '../../theme/alpona';

interface AlponaProps {
  size: number;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
  /** Shown in the central circle, which spans 31% of `size`. */
  children?: ReactNode;
}

export function Alpona({ size, color = 'accent', style, children }: AlponaProps) {
  const lineColor = usePalette()[color];
  return (
    <View aria-hidden style={[styles.container, { width: size, height: size }, style]}>
      <Svg width={size} height={size} viewBox="-100 -100 200 200" style={StyleSheet.absoluteFill}>
        <Path
          d={ALPONA_STROKE_PATH}
          fill="none"
          stroke={lineColor}
          strokeWidth={1.3}
          strokeLinejoin="round"
        />
        <Path d={ALPONA_FILL_PATH} fill={lineColor} />
      </Svg>
      <View>{children}</View>
    </View>
  );
}

/** A faint alpona that runs off the top right corner of a parent that clips its overflow. */
export function CornerAlpona({ size, color }: Pick<AlponaProps, 'size' | 'color'>) {
  const offset = { top: -size * 0.2, right: -size * 0.25 };
  return <Alpona size={size} color={color} style={[styles.corner, offset]} />;
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  corner: { position: 'absolute', opacity: 0.35 },
});
