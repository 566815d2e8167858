import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from './Divider';
import { COLUMN_STYLE, SCREEN_MARGIN } from '../../theme';

const FIXED_POSITION = { disabled: true };

interface RowListProps<Item> extends FlashListProps<Item> {
  /** The list returns to its first row whenever this changes. */
  scrollResetKey?: string;
}

/** A recycling list in the screen's column, with dividers. */
export function RowList<Item>({ scrollResetKey, ...listProps }: RowListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <View style={styles.column}>
      <FlashList
        ref={listRef}
        ItemSeparatorComponent={Divider}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={FIXED_POSITION}
        contentContainerStyle={styles.content}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { ...COLUMN_STYLE, flex: 1, paddingHorizontal: 0 },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
});
