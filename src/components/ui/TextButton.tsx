import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { FlatPressable } from './FlatPressable';
import { MIN_TOUCH_SIZE } from '../../theme';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function TextButton({ label, onPress, isDisabled = false }: TextButtonProps) {
  return (
    <FlatPressable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.button}>
      <AppText
        variant="emphasis"
        color={isDisabled ? 'foregroundSecondary' : 'accentForeground'}
        isCentered
      >
        {label}
      </AppText>
    </FlatPressable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 4, justifyContent: 'center' },
});
