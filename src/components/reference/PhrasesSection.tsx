import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FamilyTermRow } from './FamilyTermRow';
import { PhraseRow } from './PhraseRow';
import type { FamilyTerm, Phrase } from '../../domain/pack';
import { useAppNavigation } from '../../hooks/useNavigation';
import { useCourse } from '../../hooks/useStore';
import { t } from '../../i18n';
import { COLUMN_STYLE, GAP } from '../../theme';
import { FeatureLink } from '../ui/FeatureRow';
import { resolveContentIcon } from '../ui/Icon';
import { RowList } from '../ui/RowList';
import { ScreenBody } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';
import { StatusMessage } from '../ui/StatusMessage';

function CategoryList() {
  const course = useCourse();
  const navigation = useAppNavigation();
  return (
    <ScreenBody>
      <FeatureLink
        icon="people-outline"
        title={t('family.title')}
        description={t('family.description', { count: course.listFamilyTerms().length })}
        onPress={() => navigation.navigate('FamilyTerms')}
      />
      {course.listPhraseCategories().map(({ id, icon, title }) => (
        <FeatureLink
          key={id}
          icon={resolveContentIcon(icon)}
          title={title}
          description={t('phrases.count', { count: course.listCategoryPhrases(id).length })}
          onPress={() => navigation.navigate('PhraseCategory', { categoryId: id })}
        />
      ))}
    </ScreenBody>
  );
}

const renderResult = ({ item }: { item: Phrase | FamilyTerm }) =>
  'relation' in item ? <FamilyTermRow term={item} /> : <PhraseRow phrase={item} />;

function SearchResults({ query }: { query: string }) {
  const course = useCourse();
  const results = [...course.getPhraseSearch()(query), ...course.getFamilyTermSearch()(query)];
  if (results.length === 0) {
    return (
      <StatusMessage
        isCompact
        icon="search"
        title={t('phrases.noMatch')}
        message={t('phrases.noMatchHint')}
      />
    );
  }
  return <RowList data={results} renderItem={renderResult} scrollResetKey={query} />;
}

export function PhrasesSection() {
  const course = useCourse();
  const [query, setQuery] = useState('');
  return (
    <>
      <View style={styles.controls}>
        <SearchField
          label={t('phrases.searchLabel')}
          placeholder={t('phrases.searchPlaceholder')}
          query={query}
          onChangeQuery={setQuery}
          onFocus={course.getPhraseSearch}
        />
      </View>
      {query.trim() === '' ? <CategoryList /> : <SearchResults query={query} />}
    </>
  );
}

const styles = StyleSheet.create({ controls: { ...COLUMN_STYLE, paddingBottom: GAP } });
