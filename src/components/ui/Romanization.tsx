import { useState, type ReactNode } from 'react';
import { Pressable } from 'react-native';

import { AppText, type AppTextProps } from './AppText';
import { useSetting } from '../../hooks/useStore';
import { t } from '../../i18n';
import { createStyles } from '../../theme';

interface RomanizationProps extends Pick<AppTextProps, 'variant' | 'color' | 'isCentered'> {
  children: ReactNode;
  /**
   * Applies when romanization is set to show on tap. Inside a control, pass whether the control
   * was tapped. Left out, the text is replaced by its own button until that is tapped.
   */
  isRevealed?: boolean;
}

export function Romanization({ children, isRevealed, ...textProps }: RomanizationProps) {
  const styles = useStyles();
  const isAlwaysShown = useSetting('romanizationMode') === 'always';
  const [isTapped, setIsTapped] = useState(false);
  const isShown = isAlwaysShown || isRevealed || isTapped;
  const text = (
    <AppText
      variant="romanization"
      color="accentForeground"
      aria-hidden={!isShown}
      style={styles.text}
      {...textProps}
    >
      {isShown ? children : '· · ·'}
    </AppText>
  );

  if (isShown || isRevealed === false) return text;
  return (
    <Pressable
      role="button"
      aria-label={t('common.showRomanization')}
      hitSlop={11}
      onPress={() => setIsTapped(true)}
      style={({ pressed }) => [
        styles.button,
        textProps.isCentered && styles.centered,
        pressed && styles.pressed,
      ]}
    >
      {text}
    </Pressable>
  );
}

const useStyles = createStyles(palette => ({
  text: { flexShrink: 1 },
  button: {
    alignSelf: 'flex-start',
    paddingHorizontal: 14,
    borderRadius: 8,
    backgroundColor: palette.accentContainer,
  },
  centered: { alignSelf: 'center' },
  pressed: { backgroundColor: palette.accentOutline },
}));
