import { Text, type TextProps } from 'react-native';

import { TEXT_STYLES, usePalette, type ColorName, type TextVariant } from '../../theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'foreground',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={variant === 'display' ? 1.4 : 2}
      style={[
        TEXT_STYLES[variant],
        { color: palette[color], textAlign: isCentered ? 'center' : 'auto' },
        style,
      ]}
      {...textProps}
    />
  );
}
