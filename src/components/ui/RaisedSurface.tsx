import { useState, type ReactNode } from 'react';
import {
  Animated,
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useIsMotionReduced } from '../../hooks/useMotion';
import { BASE_DEPTH, RADIUS, usePalette, type ColorName } from '../../theme';

const PRESS_DEPTH = 3;
const PRESS_DURATION_MS = 90;

type ToneColors = Record<'top' | 'border' | 'text', ColorName> & { base?: ColorName };

/** A tone without a base lies flat. */
export const SURFACE_TONES = {
  neutral: { top: 'cardBackground', border: 'outline', base: 'neutralBase', text: 'foreground' },
  current: { top: 'cardBackground', border: 'accent', base: 'accentBase', text: 'foreground' },
  selected: { top: 'accentContainer', border: 'accent', base: 'accentBase', text: 'foreground' },
  correct: { top: 'successContainer', border: 'success', base: 'successOutline', text: 'success' },
  wrong: { top: 'errorContainer', border: 'error', base: 'errorBase', text: 'error' },
  accent: { top: 'accent', border: 'accent', base: 'accentBase', text: 'onAccent' },
  feature: {
    top: 'featureAccent',
    border: 'featureAccent',
    base: 'featureAccentBase',
    text: 'onAccent',
  },
  success: { top: 'success', border: 'success', base: 'successBase', text: 'onStatus' },
  error: { top: 'error', border: 'error', base: 'errorBase', text: 'onStatus' },
  locked: { top: 'screenBackground', border: 'outline', text: 'foregroundSecondary' },
  disabled: { top: 'controlBackground', border: 'controlBackground', text: 'foregroundSecondary' },
} satisfies Record<string, ToneColors>;

export type SurfaceTone = keyof typeof SURFACE_TONES;

export interface RaisedSurfaceProps extends Omit<PressableProps, 'style' | 'children'> {
  tone?: SurfaceTone;
  radius?: number;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A top layer over a solid base. A press moves the top layer down. */
export function RaisedSurface({
  tone = 'neutral',
  radius = RADIUS.option,
  style,
  contentStyle,
  children,
  ...pressableProps
}: RaisedSurfaceProps) {
  const palette = usePalette();
  const isMotionReduced = useIsMotionReduced();
  const [translateY] = useState(() => new Animated.Value(0));
  const colors: ToneColors = SURFACE_TONES[tone];

  const moveTopLayer = (toValue: number) =>
    Animated.timing(translateY, {
      toValue,
      duration: isMotionReduced ? 0 : PRESS_DURATION_MS,
      useNativeDriver: true,
    }).start();

  return (
    <Pressable
      role="button"
      onPressIn={() => moveTopLayer(PRESS_DEPTH)}
      onPressOut={() => moveTopLayer(0)}
      style={[styles.container, style]}
      {...pressableProps}
    >
      {colors.base && (
        <View
          style={[styles.base, { borderRadius: radius, backgroundColor: palette[colors.base] }]}
        />
      )}
      <Animated.View
        style={[
          styles.top,
          {
            borderRadius: radius,
            borderColor: palette[colors.border],
            backgroundColor: palette[colors.top],
            transform: [{ translateY }],
          },
          contentStyle,
        ]}
      >
        {children}
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: BASE_DEPTH },
  base: { position: 'absolute', top: BASE_DEPTH, right: 0, bottom: 0, left: 0 },
  // No flexGrow: in a content-sized column, Yoga would grow it to all the available height.
  top: { borderWidth: 1 },
});
