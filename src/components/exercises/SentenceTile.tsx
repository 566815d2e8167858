import { View } from 'react-native';

import type { Tile } from '../../domain/questions/types';
import { BASE_DEPTH, createStyles, MIN_TOUCH_SIZE, RADIUS } from '../../theme';
import { BENGALI_LANGUAGE, BengaliText } from '../ui/BengaliText';
import { RaisedSurface } from '../ui/RaisedSurface';
import { Romanization } from '../ui/Romanization';

interface SentenceTileProps {
  tile: Tile;
  /** `fixed` is placed in advance; `vacated` keeps the bank's layout after its tile has left. */
  state: 'bank' | 'placed' | 'fixed' | 'vacated';
  hint?: string;
  onPress?: () => void;
}

export function SentenceTile({ tile, state, hint, onPress }: SentenceTileProps) {
  const styles = useStyles();
  const isVacated = state === 'vacated';
  return (
    <View aria-hidden={isVacated} style={[styles.slot, isVacated && styles.vacatedSlot]}>
      <RaisedSurface
        aria-label={tile.script}
        accessibilityHint={hint}
        accessibilityLanguage={BENGALI_LANGUAGE}
        disabled={isVacated || !onPress}
        onPress={onPress}
        tone={state === 'fixed' ? 'disabled' : 'neutral'}
        style={isVacated && styles.invisible}
        contentStyle={styles.content}
      >
        <BengaliText isCentered>{tile.script}</BengaliText>
        <Romanization isRevealed={state !== 'bank' && !isVacated} isCentered>
          {tile.romanization}
        </Romanization>
      </RaisedSurface>
    </View>
  );
}

/** The height of a tile at the default text size. */
export const TILE_HEIGHT = 65 + BASE_DEPTH;

const useStyles = createStyles(palette => ({
  slot: { maxWidth: '100%', borderRadius: RADIUS.option },
  vacatedSlot: { backgroundColor: palette.controlBackground },
  invisible: { opacity: 0 },
  content: { minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 12, paddingTop: 2, paddingBottom: 4 },
}));
