import { View } from 'react-native';

import { AppText } from './AppText';
import { FlatPressable } from './FlatPressable';
import { createStyles, MIN_TOUCH_SIZE, RADIUS } from '../../theme';

export interface SelectorProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

export function SegmentSelector<Value extends string | number>(props: SelectorProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.track}>
      {props.values.map(value => {
        const isSelected = value === props.selectedValue;
        return (
          <FlatPressable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => props.onSelect(value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant="emphasis"
              color={isSelected ? 'foreground' : 'foregroundSecondary'}
              isCentered
            >
              {props.getLabel(value)}
            </AppText>
          </FlatPressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(palette => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: RADIUS.option,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.controlBackground,
  },
  segment: {
    flexGrow: 1,
    minWidth: '30%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 8,
    justifyContent: 'center',
    borderRadius: RADIUS.option - 2,
    borderWidth: 1,
    borderColor: palette.controlBackground,
  },
  selectedSegment: { borderColor: palette.accentOutline, backgroundColor: palette.cardBackground },
}));
