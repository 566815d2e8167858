import type { Word } from '../../../../src/domain/pack';
import { inflectNominal } from '..';

function listForms(base: string, partOfSpeech: Word['partOfSpeech'], ...grammarIds: string[]) {
  const [script = '', romanization = ''] = base.split(' ');
  return inflectNominal({ script, romanization }, partOfSpeech)
    .filter(form => form.grammarIds.join() === grammarIds.join())
    .map(form => `${form.script} ${form.romanization}`);
}

describe('nouns', () => {
  test.each([
    ['ঘর ghôr', 'ঘরের ghôrer'],
    ['বাড়ি baṛi', 'বাড়ির baṛir'],
    ['মা ma', 'মায়ের mayer'],
    ['স্ত্রী stri', 'স্ত্রীর strir'],
    ['মে me', 'মের mer'],
    ['বই boi', 'বইয়ের boiyer'],
    ['সময় shômoy', 'সময়ের shômoyer'],
    ['ছোট chhoṭo', 'ছোটর chhoṭor'],
    ['দুঃখ dukkho', 'দুঃখের dukkher'],
    ['সপ্তাহ shôptaho', 'সপ্তাহের shôptaher'],
    ['রং rông', 'রঙের rônger'],
    ['মিটিং miṭing', 'মিটিংয়ের miṭinger'],
    ['শরৎ shôrot', 'শরতের shôroter'],
  ])('builds the possessive of %s', (base, expectedForm) => {
    expect(listForms(base, 'noun', 'possessive')).toEqual([expectedForm]);
  });

  test.each([
    ['ঘর ghôr', 'ঘরে ghôre'],
    ['ঢাকা ḍhaka', 'ঢাকায় ḍhakay'],
    ['বাড়ি baṛi', 'বাড়িতে baṛite'],
    ['পা pa', 'পায়ে paye'],
  ])('builds the locative of %s', (base, expectedForm) => {
    expect(listForms(base, 'noun', 'locative')).toEqual([expectedForm]);
  });

  test('keeps a pronounced inherent vowel before -কে', () => {
    expect(listForms('ছাত্র chhatro', 'noun', 'objective')).toEqual(['ছাত্রকে chhatroke']);
  });

  test('adds a case ending after the classifier', () => {
    expect(listForms('বই boi', 'noun', 'classifier', 'possessive')).toEqual([
      'বইটার boiṭar',
      'বইটির boiṭir',
    ]);
  });

  test('hyphenates n before -গুলো', () => {
    expect(listForms('দিন din', 'noun', 'plural')).toContain('দিনগুলো din-gulo');
  });

  test('does not derive মাটি from মা', () => {
    expect(listForms('মা ma', 'noun', 'classifier')).toEqual(['মাটা maṭa']);
  });

  test('does not derive আমরা from আম', () => {
    expect(listForms('আম am', 'noun', 'plural')).not.toContain('আমরা amra');
  });
});

describe('numbers', () => {
  test('adds a case ending after each classifier', () => {
    expect(listForms('পাঁচ pãch', 'number', 'classifier', 'possessive')).toEqual([
      'পাঁচটার pãchṭar',
      'পাঁচটির pãchṭir',
      'পাঁচজনের pãchjôner',
    ]);
  });

  test('raises the vowel of এক before -টি only', () => {
    expect(listForms('এক êk', 'number', 'classifier')).toEqual([
      'একটা êkṭa',
      'একজন êkjôn',
      'একটি ekṭi',
    ]);
  });
});

describe('other parts of speech', () => {
  test('adds -টা to an adjective', () => {
    expect(listForms('লাল lal', 'adjective', 'classifier')).toEqual(['লালটা lalṭa']);
  });

  test('builds the possessive of an adverb in -ে', () => {
    expect(listForms('আগে age', 'adverb', 'possessive')).toEqual(['আগের ager']);
  });

  test('does not inflect an adverb of degree', () => {
    expect(inflectNominal({ script: 'খুব', romanization: 'khub' }, 'adverb')).toEqual([]);
  });

  test('does not inflect a pronoun', () => {
    expect(inflectNominal({ script: 'আমি', romanization: 'ami' }, 'pronoun')).toEqual([]);
  });
});
