import { fireEventAsync, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import {
  getButton,
  openTab,
  openWord,
  pressButton,
  queryButton,
  queryHeading,
  searchFor,
  selectRadio,
} from '../../../test-utils/actions';
import {
  course,
  createWordStat,
  premiumWord,
  toWordStats,
} from '../../../test-utils/courseFixtures';
import { type AppOptions } from '../../../test-utils/fakeServices';
import { renderApp } from '../../../test-utils/renderApp';
import { LIGHT_PALETTE } from '../../../theme';
import { VerbTableSection } from '../VerbTableSection';

const water = course.getWord('pani');
const verb = course.getWord('khawa');
const secondUnitLabel = `2 ${course.getUnit(2).shortTitle}`;

async function renderWords(options?: AppOptions) {
  const services = await renderApp(options);
  await openTab('Words');
  return services;
}

describe('Words', () => {
  test.each([water.script, water.romanization, water.regionalVariant!.script])(
    'finds water by "%s"',
    async query => {
      await renderWords();
      await searchFor(query);
      expect(getButton(water.script)).toBeOnTheScreen();
    },
  );

  test('lists every word again after the search is cleared', async () => {
    await renderWords();
    await searchFor('zzz');
    await pressButton('Clear search');
    expect(getButton(course.listWords()[0]!.script)).toBeOnTheScreen();
  });

  test('filters by unit', async () => {
    await renderWords();
    await selectRadio(secondUnitLabel);
    const firstWord = course.listWords().find(word => word.unitId === 2)!;
    expect(screen.getAllByRole('button', { name: /^Play / })[0]).toHaveAccessibleName(
      `Play ${firstWord.romanization}`,
    );
  });

  test('offers to search all units when the filter hides the match', async () => {
    await renderWords();
    await selectRadio(secondUnitLabel);
    await searchFor(water.script);
    await pressButton('Search all units');
    expect(getButton(water.script)).toBeOnTheScreen();
  });

  test.each([
    ['query', () => searchFor('a')],
    ['unit', () => selectRadio(secondUnitLabel)],
  ])('returns to the first result for a new %s', async (_, changeResults) => {
    await renderWords();
    jest.mocked(ScrollView.prototype.scrollTo).mockClear();
    await changeResults();
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ x: 0, y: 0, animated: false });
  });

  test.each([
    ['marks a premium word for a free learner', false],
    ['does not mark a premium word for a subscriber', true],
  ])('%s', async (_, isPremium) => {
    await renderWords({ history: { isPremium } });
    await searchFor(premiumWord.script);
    expect(screen.queryAllByText('Premium').length === 0).toBe(isPremium);
  });

  test('disables the play button of a missing clip', async () => {
    const { audio } = await renderApp();
    audio.setMissing(audioFile => audioFile === water.audioFile);
    await openTab('Words');
    await searchFor('water');
    expect(getButton(`Play ${water.romanization}`)).toBeDisabled();
  });
});

describe('Word Detail', () => {
  test('shows the meaning, part of speech, examples and notes', async () => {
    const examples = water.exampleIds.map(course.getExample);
    const expectedTexts = [
      water.romanization,
      water.english,
      'noun',
      ...examples.flatMap(example => [example.romanization, example.english]),
      water.usageNote.replaceAll('*', ''),
      water.culturalNote.replaceAll('*', ''),
    ];
    await renderApp();
    await openWord(water);
    expect(expectedTexts.filter(text => screen.queryAllByText(text).length === 0)).toEqual([]);
  });

  test('plays the word at a slow rate', async () => {
    const { audio } = await renderApp();
    await openWord(water);
    await pressButton(`Play ${water.romanization} slowly`);
    expect(audio.playedClips.at(-1)).toEqual({ audioFile: water.audioFile, rate: 0.7 });
  });

  test('shows the other region’s form', async () => {
    await renderApp();
    await openWord(water);
    expect(screen.getByText(water.regionalVariant!.script)).toBeOnTheScreen();
  });

  test('shows the review stats', async () => {
    const stat = createWordStat(water.id, { seen: 5, correct: 3, wrong: 2, dueInDays: 4 });
    await renderApp({ records: { wordStats: toWordStats([stat]) } });
    await openWord(water);
    const labels = screen.getAllByLabelText(/: \d/).map(statistic => statistic.props['aria-label']);
    expect(labels).toEqual(['seen: 5', 'correct: 3', 'wrong: 2', 'next review: 4 days']);
  });

  test('"Add to review" makes the word due', async () => {
    await renderApp();
    await openWord(water);
    await pressButton('Add to review');
    await pressButton('Back');
    await openTab('Review');
    expect(getButton(water.script)).toHaveTextContent(/added by you/);
  });

  test('a premium word cannot be added to review', async () => {
    await renderApp();
    await openWord(premiumWord);
    expect(queryButton('Add to review')).toBeNull();
  });

  test('a premium word can be added to review after its Upgrade', async () => {
    await renderApp();
    await openWord(premiumWord);
    await pressButton('Upgrade');
    await pressButton('Subscribe');
    expect(getButton('Add to review')).toBeOnTheScreen();
  });
});

describe('examples', () => {
  const tokens = verb.exampleIds.map(course.getExample).flatMap(example =>
    example.tokenIds.map((tokenId, index) => ({
      ...course.getToken(tokenId),
      displayText: example.script.split(' ')[index]!,
    })),
  );
  const inflectedToken = tokens.find(
    token => token.wordId === verb.id && token.script !== verb.script,
  )!;
  const meaning = `${inflectedToken.romanization} · ${inflectedToken.english ?? verb.english}`;
  const pressToken = () =>
    fireEventAsync.press(screen.getAllByRole('button', { name: inflectedToken.displayText })[0]!);

  beforeEach(async () => {
    await renderApp();
    await openWord(verb);
  });

  test('highlight an inflected form of the word', () => {
    expect(screen.getAllByText(inflectedToken.displayText)[0]).toHaveStyle({
      color: LIGHT_PALETTE.accentForeground,
    });
  });

  test('show the meaning of a tapped word', async () => {
    await pressToken();
    expect(screen.getByText(meaning)).toBeOnTheScreen();
  });

  test('show the base word of a tapped form', async () => {
    const headwordCount = screen.getAllByText(verb.script).length;
    await pressToken();
    expect(screen.getAllByText(verb.script)).toHaveLength(headwordCount + 1);
  });

  test('hide the meaning on a second tap', async () => {
    await pressToken();
    await pressToken();
    expect(screen.queryByText(meaning)).toBeNull();
  });
});

describe('verb table', () => {
  test.each([
    ['Present', 'Positive', 'খাই'],
    ['Continuous', 'Positive', 'খাচ্ছি'],
    ['Perfect', 'Negative', 'খাইনি'],
  ])('shows the %s, %s form for ami', async (tense, polarity, expectedScript) => {
    await renderApp();
    await openWord(verb);
    await selectRadio(tense);
    await selectRadio(polarity);
    const table = within(screen.UNSAFE_getByType(VerbTableSection));
    expect(table.getByText(expectedScript)).toBeOnTheScreen();
  });

  test('shows a second form that is in common use', async () => {
    await renderApp();
    await openWord(course.getWord('asha_come'));
    await selectRadio('Simple past');
    expect(screen.getByText('আসলাম')).toBeOnTheScreen();
  });

  test('is absent for a noun', async () => {
    await renderApp();
    await openWord(water);
    expect(queryHeading('Verb forms')).toBeNull();
  });
});
