import { AppText, type AppTextProps } from './AppText';
import { BENGALI_STYLES, type BengaliSize } from '../../theme';

export const BENGALI_LANGUAGE = 'bn';

interface BengaliTextProps extends Omit<AppTextProps, 'variant'> {
  size?: BengaliSize;
}

export function BengaliText({ size = 'regular', style, ...textProps }: BengaliTextProps) {
  return (
    <AppText
      accessibilityLanguage={BENGALI_LANGUAGE}
      maxFontSizeMultiplier={size === 'regular' ? 2 : 1.4}
      style={[BENGALI_STYLES[size], style]}
      {...textProps}
    />
  );
}

/** Returns the largest size at which `script` still reads as one headline on a small phone. */
export function chooseHeadlineSize(script: string): BengaliSize {
  return script.length <= 9 ? 'display' : 'large';
}
