import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Alpona } from './Alpona';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ScreenBody } from './Screen';
import { GAP, type ColorName } from '../../theme';

interface StatusMessageProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message: string;
  /** Keeps the message small and at the top, clear of an open keyboard. */
  isCompact?: boolean;
  /** The actions that lead out of this state. */
  children?: ReactNode;
}

/** Fills a screen's body with an empty, finished or failed state. */
export function StatusMessage(props: StatusMessageProps) {
  const { icon, iconColor = 'accentForeground', title, message, isCompact, children } = props;
  const { height } = useWindowDimensions();
  const size = isCompact ? 104 : Math.min(190, height * 0.24);
  return (
    <ScreenBody contentContainerStyle={isCompact ? styles.compact : styles.centered}>
      <View style={styles.message}>
        <Alpona size={size} style={styles.alpona}>
          <Icon name={icon} size={size * 0.17} color={iconColor} />
        </Alpona>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText color="foregroundSecondary" isCentered>
          {message}
        </AppText>
      </View>
      {children}
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
  compact: { paddingTop: GAP },
  message: { alignItems: 'center', gap: 6, paddingHorizontal: GAP, marginBottom: GAP },
  alpona: { marginBottom: 8 },
});
