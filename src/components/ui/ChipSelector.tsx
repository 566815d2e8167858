import { ScrollView } from 'react-native';

import { AppText } from './AppText';
import { FlatPressable } from './FlatPressable';
import type { SelectorProps } from './SegmentSelector';
import { createStyles, MIN_TOUCH_SIZE, RADIUS, SCREEN_MARGIN } from '../../theme';

/** A row of chips that scrolls out to the edges of the screen's column. */
export function ChipSelector<Value extends string | number | null>(props: SelectorProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={props.label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {props.values.map(value => {
        const isSelected = value === props.selectedValue;
        return (
          <FlatPressable
            key={String(value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => props.onSelect(value)}
            style={[styles.chip, isSelected && styles.selectedChip]}
          >
            <AppText variant="emphasis" color={isSelected ? 'onAccent' : 'foregroundSecondary'}>
              {props.getLabel(value)}
            </AppText>
          </FlatPressable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles(palette => ({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  row: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 16,
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.cardBackground,
  },
  selectedChip: { borderColor: palette.accent, backgroundColor: palette.accent },
}));
