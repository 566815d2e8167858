import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { PRESSED_OPACITY } from '../../theme';

interface FlatPressableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button without a base. It fades while pressed. */
export function FlatPressable({ style, ...pressableProps }: FlatPressableProps) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && { opacity: PRESSED_OPACITY }]}
      {...pressableProps}
    />
  );
}
