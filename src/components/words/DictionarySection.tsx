import { memo, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { WordListItem } from './WordListItem';
import type { Word } from '../../domain/pack';
import { isUnitAccessible } from '../../domain/unlocking';
import { useAppNavigation } from '../../hooks/useNavigation';
import { useCourse, useSelectorOutsideSession } from '../../hooks/useStore';
import { t } from '../../i18n';
import { selectIsPremium } from '../../stores/selectors';
import { COLUMN_STYLE } from '../../theme';
import { Badge } from '../ui/Badge';
import { ChipSelector } from '../ui/ChipSelector';
import { RowList } from '../ui/RowList';
import { SearchField } from '../ui/SearchField';
import { StatusMessage } from '../ui/StatusMessage';
import { TextButton } from '../ui/TextButton';

const DictionaryRow = memo(function DictionaryRow({ word }: { word: Word }) {
  const navigation = useAppNavigation();
  const unit = useCourse().getUnit(word.unitId);
  const isAccessible = isUnitAccessible(unit, useSelectorOutsideSession(selectIsPremium));
  const variant = word.regionalVariant;
  return (
    <WordListItem
      word={word}
      caption={
        variant &&
        t('words.variantCaption', {
          english: word.english,
          romanization: variant.romanization,
          region: t(`regions.${variant.region}.name`),
        })
      }
      accessory={
        !isAccessible && (
          <Badge label={t('common.premium')} icon="lock-closed" color="accentForeground" />
        )
      }
      onPress={() => navigation.navigate('WordDetail', { wordId: word.id })}
    />
  );
});

const UnitFilter = memo(function UnitFilter(props: {
  unitId: number | null;
  onSelect: (unitId: number | null) => void;
}) {
  const course = useCourse();
  const getLabel = (unitId: number | null) => {
    if (unitId === null) return t('words.allUnits');
    const { order, shortTitle } = course.getUnit(unitId);
    return `${order} ${shortTitle}`;
  };
  return (
    <ChipSelector
      label={t('words.unitFilter')}
      values={[null, ...course.units.map(unit => unit.id)]}
      selectedValue={props.unitId}
      getLabel={getLabel}
      onSelect={props.onSelect}
    />
  );
});

const renderWord = ({ item }: { item: Word }) => <DictionaryRow word={item} />;

const WordResults = memo(function WordResults(props: {
  query: string;
  unitId: number | null;
  onSelectUnit: (unitId: number | null) => void;
}) {
  const { query, unitId, onSelectUnit } = props;
  const course = useCourse();
  const matches = query === '' ? course.listWords() : course.getWordSearch()(query);
  const words = unitId === null ? matches : matches.filter(word => word.unitId === unitId);

  return words.length > 0 ? (
    <RowList data={words} renderItem={renderWord} scrollResetKey={`${unitId} ${query}`} />
  ) : (
    <StatusMessage
      isCompact
      icon="search"
      title={t('words.noMatch')}
      message={t(unitId === null ? 'words.noMatchHint' : 'words.noMatchInUnit')}
    >
      {unitId !== null && (
        <TextButton label={t('words.searchAllUnits')} onPress={() => onSelectUnit(null)} />
      )}
    </StatusMessage>
  );
});

export function DictionarySection() {
  const course = useCourse();
  const [query, setQuery] = useState('');
  const [unitId, setUnitId] = useState<number | null>(null);
  // A keystroke shows in the field at once. Its results follow, unless a later one interrupts.
  const deferredQuery = useDeferredValue(query);

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          label={t('words.searchLabel')}
          placeholder={t('words.searchPlaceholder')}
          query={query}
          onChangeQuery={setQuery}
          // Builds the index while the keyboard opens, ahead of the first keystroke.
          onFocus={course.getWordSearch}
        />
        <UnitFilter unitId={unitId} onSelect={setUnitId} />
      </View>
      <WordResults query={deferredQuery} unitId={unitId} onSelectUnit={setUnitId} />
    </>
  );
}

const styles = StyleSheet.create({ controls: { ...COLUMN_STYLE, gap: 10, paddingBottom: 4 } });
