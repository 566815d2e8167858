import type { FamilyTerm, Phrase } from '../../pack';
import { createFamilyTermSearch, createPhraseSearch } from '../index';

describe('createPhraseSearch', () => {
  const commonFields = { categoryId: 'basics', audioFile: 'clip.mp3', tokenIds: [] };
  const whereIsWater: Phrase = {
    ...commonFields,
    id: 'where_is_water',
    script: 'পানি কোথায়?',
    romanization: 'pani kothay?',
    english: 'Where is the water?',
    regionalVariant: {
      ...commonFields,
      region: 'westBengal',
      script: 'জল কোথায়?',
      romanization: 'jôl kothay?',
      english: 'Where is the water?',
    },
  };
  const waterPlease: Phrase = {
    ...commonFields,
    id: 'water_please',
    script: 'পানি দিন।',
    romanization: 'pani din.',
    english: 'Water, please.',
  };
  const searchPhrases = createPhraseSearch([whereIsWater, waterPlease]);

  test.each(['water where', 'kothai pani', 'কোথায় পানি', 'water kothay', 'the water wh'])(
    '"%s" matches all of its words in any order',
    query => {
      expect(searchPhrases(query)).toEqual([whereIsWater]);
    },
  );

  test('matches a contraction', () => {
    expect(searchPhrases('where’s the water')).toEqual([whereIsWater]);
  });

  test('matches the regional variant', () => {
    expect(searchPhrases('jol')).toEqual([whereIsWater]);
  });

  test('ranks a phrase that starts with the query first', () => {
    expect(searchPhrases('water')).toEqual([waterPlease, whereIsWater]);
  });
});

describe('createFamilyTermSearch', () => {
  function createTerm(relation: string, hinduName: string, muslimName: string): FamilyTerm {
    const address = { script: 'নাম', audioFile: 'clip.mp3', pronoun: 'apni' } as const;
    return {
      id: hinduName,
      relation,
      group: 'close',
      hindu: { ...address, romanization: hinduName },
      muslim: { ...address, romanization: muslimName },
      note: '',
    };
  }
  const paternalAunt = createTerm('Father’s sister', 'pishi', 'fufu');
  const maternalAunt = createTerm('Mother’s sister', 'mashi', 'khala');
  const searchTerms = createFamilyTermSearch([paternalAunt, maternalAunt]);

  test.each(["mother's sister", 'sister mother', 'mum’s sister', 'masi', 'khala'])(
    '"%s" finds only the matching relation',
    query => {
      expect(searchTerms(query)).toEqual([maternalAunt]);
    },
  );
});
