import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { FadeIn } from './FadeIn';
import { useBottomPadding } from './Screen';
import { createStyles, GAP, MAX_CONTENT_WIDTH, RADIUS, SCREEN_MARGIN } from '../../theme';

interface SheetProps {
  onDismiss: () => void;
  children: ReactNode;
}

/** Open while mounted. Its content must include a button that dismisses it. */
export function Sheet({ onDismiss, children }: SheetProps) {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onDismiss}>
      <View style={styles.overlay}>
        <Pressable
          aria-hidden
          focusable={false}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        <FadeIn
          aria-modal
          onAccessibilityEscape={onDismiss}
          offset={60}
          durationMs={220}
          style={styles.sheet}
        >
          <ScrollView bounces={false} contentContainerStyle={[styles.content, { paddingBottom }]}>
            {children}
          </ScrollView>
        </FadeIn>
      </View>
    </Modal>
  );
}

const useStyles = createStyles(palette => ({
  overlay: { flex: 1, justifyContent: 'flex-end', backgroundColor: palette.overlay },
  sheet: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    maxHeight: '90%',
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.tabBarBackground,
  },
  content: { padding: SCREEN_MARGIN, paddingTop: 24, gap: GAP },
}));
