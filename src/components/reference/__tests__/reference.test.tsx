import { screen } from '@testing-library/react-native';

import {
  exitSession,
  getButton,
  getHeading,
  guessQuestions,
  openWordsSection,
  pressButton,
  queryButton,
  searchFor,
  selectRadio,
} from '../../../test-utils/actions';
import { course } from '../../../test-utils/courseFixtures';
import { advanceTime } from '../../../test-utils/device';
import { readStoredRecord, type FakeServices } from '../../../test-utils/fakeServices';
import { renderApp } from '../../../test-utils/renderApp';

let services: FakeServices;

beforeEach(async () => {
  services = await renderApp();
});

describe('alphabet', () => {
  const vowel = course.listGroupLetters('vowel')[0]!;

  beforeEach(() => openWordsSection('Alphabet'));

  test.each([
    ['Consonants', 'consonant'],
    ['Vowel signs', 'vowelSign'],
    ['Conjuncts', 'conjunct'],
    ['Digits', 'digit'],
  ] as const)('lists the %s', async (label, group) => {
    await selectRadio(label);
    expect(getButton(course.listGroupLetters(group).at(-1)!.glyph)).toBeOnTheScreen();
  });

  test('a tap on a letter plays its sound', async () => {
    await pressButton(vowel.glyph);
    expect(services.audio.playedClips).toEqual([{ audioFile: vowel.audioFile, rate: 1 }]);
  });

  test('a tap on a letter shows its hint and a course word', async () => {
    await pressButton(vowel.glyph);
    expect(screen.getByText(vowel.hint.replaceAll('*', ''))).toBeOnTheScreen();
    expect(screen.getByText(course.getWord(vowel.wordId).script)).toBeOnTheScreen();
  });

  test('"Done" closes the letter', async () => {
    await pressButton(vowel.glyph);
    await pressButton('Done');
    expect(queryButton('Done')).toBeNull();
  });

  test('opens the romanization guide', async () => {
    await pressButton('Romanization guide');
    expect(getHeading('Two kinds of t and d')).toBeOnTheScreen();
  });

  describe('reading drill', () => {
    beforeEach(() => pressButton('Practice reading'));

    test('plays no audio before Check', () => {
      expect(services.audio.playedClips).toEqual([]);
    });

    test('counts as practice time', async () => {
      await advanceTime(40_000);
      await exitSession();
      const activity = Object.values(await readStoredRecord(services, 'dailyActivity'));
      expect(activity).toMatchObject([{ secondsPracticed: 40 }]);
    });

    test('completes without changing lesson progress, word stats or the review cap', async () => {
      const recordNames = ['lessonProgress', 'wordStats', 'reviewQuota'] as const;
      const readRecords = () =>
        Promise.all(recordNames.map(name => readStoredRecord(services, name)));
      const expectedRecords = await readRecords();
      await guessQuestions(10);
      expect(getHeading('Drill complete')).toBeOnTheScreen();
      expect(await readRecords()).toEqual(expectedRecords);
    });
  });
});

describe('phrases', () => {
  const category = course.listPhraseCategories()[0]!;
  const phrase = course.listCategoryPhrases(category.id)[0]!;

  beforeEach(() => openWordsSection('Phrases'));

  test('a phrase opens full screen from its category', async () => {
    await pressButton(category.title);
    await pressButton(phrase.script);
    expect(getHeading(phrase.script)).toBeOnTheScreen();
  });

  test('a phrase has audio', async () => {
    await pressButton(category.title);
    await pressButton(`Play ${phrase.romanization}`);
    expect(services.audio.playedClips).toEqual([{ audioFile: phrase.audioFile, rate: 1 }]);
  });

  test('a search finds a phrase by its English', async () => {
    await searchFor(phrase.english);
    expect(getButton(phrase.script)).toBeOnTheScreen();
  });

  test('a search without a match says so', async () => {
    await searchFor('zzz');
    expect(getHeading('No phrases match')).toBeOnTheScreen();
  });
});

describe('family terms', () => {
  const term = course
    .listFamilyTerms()
    .find(({ group, hindu, muslim }) => group === 'paternal' && hindu.script !== muslim.script)!;

  beforeEach(() => openWordsSection('Phrases'));

  test.each([
    ['Hindu', term.hindu],
    ['Muslim', term.muslim],
  ])('a relative shows the %s form and its pronoun', async (community, address) => {
    await pressButton('Family terms');
    await selectRadio('Father’s side');
    await pressButton(term.relation);
    expect(screen.getByText(address.script)).toBeOnTheScreen();
    expect(screen.getByText(`In ${community} families · say ${address.pronoun}`)).toBeOnTheScreen();
  });

  test('the phrase search finds a relative', async () => {
    await searchFor(term.relation);
    expect(getButton(term.relation)).toBeOnTheScreen();
  });
});
