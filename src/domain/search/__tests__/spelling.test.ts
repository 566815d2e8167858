import { matchesWord } from './fixtures';

describe('English', () => {
  test.each([
    ['case and spacing', '  THANK   you ', 'thank you'],
    ['a curly apostrophe', 'o’clock', "o'clock"],
    ['a missing apostrophe', 'oclock', 'o’clock'],
    ['a contraction', 'I do not know', 'I don’t know'],
    ['a hyphen', 'mother in law', 'mother-in-law'],
    ['a split compound', 'good bye', 'goodbye'],
    ['a joined compound', 'icecream', 'ice cream'],
    ['an accent', 'cafe', 'café'],
    ['a later sense', 'home', 'house, home'],
    ['a qualifier', 'polite you', 'you (polite)'],
    ['a plural in -s', 'books', 'book'],
    ['a plural in -es', 'mangoes', 'mango'],
    ['a plural in -sses', 'glasses', 'glass'],
    ['a plural in -ies', 'cities', 'city'],
    ['an irregular plural', 'children', 'child'],
    ['the singular of a plural gloss', 'tooth', 'teeth'],
    ['-ing', 'eating', 'to eat'],
    ['-ing after a doubled consonant', 'running', 'to run'],
    ['-ing after a silent e', 'coming', 'to come'],
    ['-ed', 'danced', 'to dance'],
    ['-ied', 'cried', 'to cry'],
    ['an irregular past', 'went', 'to go'],
    ['an added "to"', 'to work', 'work'],
    ['an added article', 'the river', 'river'],
    ['British -our', 'neighbours', 'neighbor'],
    ['American -or', 'favorite', 'favourite'],
    ['British -re', 'theatre', 'theater'],
    ['British -ise', 'apologising', 'to apologize'],
    ['an irregular British spelling', 'grey', 'gray'],
    ['an unfinished British spelling', 'colou', 'color'],
  ])('matches %s: "%s" finds "%s"', (_, query, english) => {
    expect(matchesWord(query, { english })).toBe(true);
  });

  test.each([
    ['care', 'car'],
    ['flour', 'floor'],
    ['four', 'for'],
    ['evening', 'even'],
    ['news', 'new'],
    ['t', 'to eat'],
  ])('"%s" does not find "%s"', (query, english) => {
    expect(matchesWord(query, { english })).toBe(false);
  });
});

describe('romanization', () => {
  test.each([
    ['no diacritics', 'thanda', 'ṭhanḍa'],
    ['decomposed diacritics', 't\u0323hand\u0323a', 'ṭhanḍa'],
    ['v for bh', 'vat', 'bhat'],
    ['ph for f', 'phul', 'ful'],
    ['z for j', 'bazar', 'bajar'],
    ['s for sh', 'sokal', 'shôkal'],
    ['sh for s', 'rashta', 'rasta'],
    ['ss for shsh', 'bissas', 'bishshash'],
    ['a single for a double letter', 'rana', 'ranna'],
    ['a double for a single letter', 'takka', 'ṭaka'],
    ['aa', 'baaba', 'baba'],
    ['ee', 'paanee', 'pani'],
    ['oo', 'doodh', 'dudh'],
    ['a for ô and o', 'namaskar', 'nômoshkar'],
    ['a for ê', 'kamon', 'kêmon'],
    ['ae for ê', 'kaemon', 'kêmon'],
    ['ya for ê', 'byasto', 'bêsto'],
    ['y-phala', 'dhanyabad', 'dhonnobad'],
    ['y-phala before o', 'jonyo', 'jonno'],
    ['b-phala', 'swagatam', 'shagotom'],
    ['b-phala as v', 'bishvas', 'bishshash'],
    ['ksh for kkh', 'shiksha', 'shikkha'],
    ['x for ks', 'taxi', 'ṭêksi'],
    ['n for a nasal vowel', 'chand', 'chãd'],
    ['a final n for a nasal vowel', 'hyan', 'hễ'],
    ['ng for ngg', 'songe', 'shôngge'],
    ['ch for chh', 'mach', 'machh'],
    ['chh for ch', 'chhabi', 'chabi'],
    ['ch for cchh', 'acha', 'acchha'],
    ['chchh for cchh', 'achchha', 'acchha'],
    ['s for chh', 'asen', 'achhen'],
    ['d for ṛ', 'gadi', 'gaṛi'],
    ['rh for ṛ', 'barhi', 'baṛi'],
    ['oa for wa', 'khaoa', 'khawa'],
    ['owa for wa', 'jaowa', 'jawa'],
    ['oya for wa', 'deoya', 'dewa'],
    ['oa for owa', 'dhoa', 'dhowa'],
    ['ia for iya', 'vaia', 'bhaiya'],
    ['ai for ay', 'kothai', 'kothay'],
    ['ay for oy', 'samay', 'shômoy'],
    ['oi for oy', 'somoi', 'shômoy'],
    ['ay for ai', 'bhay', 'bhai'],
    ['au for ou', 'nauka', 'nouka'],
    ['a missing space', 'thikache', 'ṭhik achhe'],
    ['an added space', 'dhonno bad', 'dhonnobad'],
    ['a missing hyphen', 'dinguli', 'din-guli'],
  ])('matches %s: "%s" finds %s', (_, query, romanization) => {
    expect(matchesWord(query, { romanization })).toBe(true);
  });

  test.each([
    ['kol', 'kal'],
    ['kul', 'kal'],
    ['valo', 'bôlo'],
    ['khal', 'kal'],
    ['dat', 'rat'],
    ['chand', 'chhad'],
    ['zzz', 'jôl'],
  ])('"%s" does not find %s', (query, romanization) => {
    expect(matchesWord(query, { romanization })).toBe(false);
  });
});

describe('script', () => {
  test.each([
    ['a precomposed nukta letter', 'বা\u09dcি', 'বা\u09a1\u09bcি'],
    ['a decomposed vowel sign', 'ভাল\u09c7\u09be', 'ভাল\u09cb'],
    ['ZWJ', 'র\u200d্যাব', 'র্যাব'],
    ['ZWNJ', 'পা\u200cনি', 'পানি'],
    ['the older encoding of ৎ', 'হঠাত্\u200d', 'হঠাৎ'],
    ['punctuation', '“পানি।”', 'পানি'],
  ])('matches %s', (_, query, script) => {
    expect(matchesWord(query, { script })).toBe(true);
  });

  test.each([
    ['কাল', 'কুল'],
    ['কল', 'কাল'],
    ['কে', 'কোল'],
  ])('%s does not find %s', (query, script) => {
    expect(matchesWord(query, { script })).toBe(false);
  });
});

describe('searchTerms', () => {
  test.each([
    ['5', '৫'],
    ['৫', '5'],
    ['1,000', '1000'],
    ['ঠাণ্ডা', 'ঠাণ্ডা'],
  ])('"%s" finds "%s"', (query, searchTerm) => {
    expect(matchesWord(query, { searchTerms: [searchTerm] })).toBe(true);
  });
});
