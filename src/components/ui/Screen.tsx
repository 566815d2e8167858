import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CornerAlpona } from './Alpona';
import { useScreenSize } from '../../hooks/useScreenSize';
import { COLUMN_STYLE, createStyles, GAP, SCREEN_MARGIN, usePalette } from '../../theme';

interface ScreenProps extends ViewProps {
  backdrop?: 'plain' | 'gradient' | 'alpona';
}

/** The page background, padded below the status bar. */
export function Screen({ backdrop = 'gradient', children, ...viewProps }: ScreenProps) {
  const styles = useStyles();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { isShort } = useScreenSize();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]} {...viewProps}>
      {backdrop !== 'plain' && (
        <LinearGradient
          colors={[palette.headerBackground, palette.screenBackground]}
          style={styles.gradient}
        />
      )}
      {backdrop === 'alpona' && <CornerAlpona size={isShort ? 130 : 230} />}
      {children}
    </View>
  );
}

/** Returns the padding that keeps content clear of the home indicator. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom + 4, SCREEN_MARGIN);
}

/** Holds the main buttons below a scrolling column, which fades out above them. */
export function ScreenFooter({ style, children, ...viewProps }: ViewProps) {
  const styles = useStyles();
  const { screenBackground } = usePalette();
  const paddingBottom = useBottomPadding();
  return (
    <View style={[styles.footer, { paddingBottom }, style]} {...viewProps}>
      <LinearGradient colors={[`${screenBackground}00`, screenBackground]} style={styles.fade} />
      {children}
    </View>
  );
}

interface ScreenBodyProps extends ScrollViewProps {
  /** Stays below the scrolling content. */
  footer?: ReactNode;
}

/** The screen's scrolling column. */
export function ScreenBody({ footer, contentContainerStyle, ...scrollProps }: ScreenBodyProps) {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[
          styles.column,
          { paddingBottom: footer ? GAP : paddingBottom },
          contentContainerStyle,
        ]}
        {...scrollProps}
      />
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </>
  );
}

const useStyles = createStyles(palette => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: palette.screenBackground },
  gradient: { position: 'absolute', top: 0, right: 0, left: 0, height: 240 },
  column: { ...COLUMN_STYLE, flexGrow: 1, gap: GAP },
  footer: { ...COLUMN_STYLE, paddingTop: 4, gap: 8 },
  fade: { position: 'absolute', top: -GAP, right: 0, left: 0, height: GAP, pointerEvents: 'none' },
}));
