import { View } from 'react-native';

import { toTile } from '../../domain/questions/utterances';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCourse } from '../../hooks/useStore';
import { t } from '../../i18n';
import { createStyles, RADIUS } from '../../theme';
import { AppText } from '../ui/AppText';
import { BengaliText } from '../ui/BengaliText';
import { NoteText } from '../ui/NoteText';

/** What a tapped word means, and the dictionary word that it is a form of. */
export function TokenMeaning({ tokenId }: { tokenId: string }) {
  const styles = useStyles();
  const course = useCourse();
  const { wordId } = course.getToken(tokenId);
  const { script, romanization, english, inflection } = toTile(tokenId, course);
  const baseWord = wordId === undefined ? undefined : course.getWord(wordId);
  useAnnouncement(english);

  return (
    <View style={styles.container}>
      <NoteText>{`*${romanization}* · ${english}`}</NoteText>
      {inflection !== undefined && (
        <AppText variant="caption" color="foregroundSecondary">
          {inflection}
        </AppText>
      )}
      {baseWord && baseWord.script !== script && (
        <View style={styles.baseWord}>
          <AppText variant="caption" color="foregroundSecondary">
            {t('words.baseWord')}
          </AppText>
          <BengaliText>{baseWord.script}</BengaliText>
          <AppText variant="romanization" color="accentForeground">
            {baseWord.romanization}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(palette => ({
  container: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: 6,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.option,
    borderWidth: 1,
    borderColor: palette.accentOutline,
    backgroundColor: palette.cardBackground,
  },
  baseWord: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
}));
