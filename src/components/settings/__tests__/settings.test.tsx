import { screen } from '@testing-library/react-native';

import { SCENARIOS } from '../../../../dev/scenarios';
import { listLicenses } from '../../../content/generated/licenses';
import {
  answerQuestion,
  getButton,
  getHeading,
  isSwitchOn,
  getTab,
  getUnitButton,
  listPremiumUnits,
  openTab,
  openWord,
  pressButton,
  searchFor,
  selectRadio,
  toggleSwitch,
} from '../../../test-utils/actions';
import {
  course,
  createWordStat,
  findExercise,
  toWordStats,
} from '../../../test-utils/courseFixtures';
import {
  createFakeServices,
  readStoredRecord,
  type AppOptions,
} from '../../../test-utils/fakeServices';
import { launchApp, relaunchApp, renderApp } from '../../../test-utils/renderApp';
import { renderExercises } from '../../../test-utils/renderExercises';
import { DARK_PALETTE, LIGHT_PALETTE } from '../../../theme';

const water = course.getWord('pani');

async function renderSettings(options?: AppOptions) {
  const services = await renderApp(options);
  await pressButton('Settings');
  return services;
}

test('a new daily goal shows on Learn', async () => {
  await renderSettings();
  await selectRadio('10 min');
  await pressButton('Back');
  expect(screen.getByText('0 of 10 min today')).toBeOnTheScreen();
});

test.each(['Sound effects', 'Play audio automatically'])(
  '"%s" stays off after a relaunch',
  async label => {
    const services = await renderSettings();
    await toggleSwitch(label);
    await relaunchApp(services);
    await pressButton('Settings');
    expect(isSwitchOn(label)).toBe(false);
  },
);

describe('theme', () => {
  test.each([
    ['Dark', DARK_PALETTE],
    ['Light', LIGHT_PALETTE],
  ])('"%s" applies its palette', async (label, palette) => {
    await renderSettings({ settings: { theme: label === 'Dark' ? 'light' : 'dark' } });
    await selectRadio(label);
    expect(getHeading('Settings')).toHaveStyle({ color: palette.foreground });
  });

  test('applies to native controls', async () => {
    const { setNativeTheme } = await renderSettings();
    await selectRadio('Dark');
    expect(setNativeTheme).toHaveBeenLastCalledWith('dark');
  });
});

describe('region', () => {
  const westBengalForm = water.regionalVariant!;

  async function switchToWestBengal(options?: AppOptions) {
    const services = await renderSettings(options);
    await selectRadio('West Bengal');
    await pressButton('Back');
    return services;
  }

  test('changes the words and their audio', async () => {
    const { audio } = await switchToWestBengal();
    await openTab('Words');
    await searchFor('water');
    await pressButton(`Play ${westBengalForm.romanization}`);
    expect(audio.playedClips).toEqual([{ audioFile: westBengalForm.audioFile, rate: 1 }]);
  });

  test('changes the lessons', async () => {
    const matching = findExercise('matching', ({ bengaliItems }) =>
      bengaliItems.some(item => item.wordId === water.id),
    );
    await renderExercises([matching], { settings: { region: 'westBengal' } });
    expect(screen.getByText(westBengalForm.script)).toBeOnTheScreen();
  });

  test('keeps lesson progress', async () => {
    await switchToWestBengal({ history: SCENARIOS.course_in_progress });
    expect(getUnitButton(2)).toHaveAccessibleName(/2 of 5 lessons$/);
  });

  test('carries a word’s stats over to its other form', async () => {
    await switchToWestBengal({ records: { wordStats: toWordStats([createWordStat(water.id)]) } });
    await openTab('Review');
    expect(getButton(westBengalForm.script)).toHaveTextContent(/missed 1 of 1/);
  });
});

describe('romanization on tap', () => {
  const choice = findExercise('multipleChoice', question => question.optionLanguage === 'english');
  const { romanization } = choice.question.subject;
  const options: AppOptions = { settings: { romanizationMode: 'onTap' } };

  test('hides the romanization in the word list', async () => {
    await renderSettings();
    await selectRadio('On tap');
    await pressButton('Back');
    await openTab('Words');
    await searchFor('water');
    expect(screen.queryByText(water.romanization)).toBeNull();
  });

  test('hides the romanization of a prompt', async () => {
    await renderExercises([choice], options);
    expect(screen.queryByText(romanization)).toBeNull();
  });

  test('shows it after a tap', async () => {
    await renderExercises([choice], options);
    await pressButton('Show romanization');
    expect(screen.getByText(romanization)).toBeOnTheScreen();
  });

  test('shows it in the feedback of a correct answer', async () => {
    await renderExercises([choice], options);
    await answerQuestion(choice.question, true);
    expect(screen.getByText(romanization)).toBeOnTheScreen();
  });
});

describe('the phone’s voice', () => {
  async function renderSettingsWithVoice() {
    const services = await createFakeServices();
    services.systemVoice.setAvailable(true);
    await launchApp(services);
    await pressButton('Settings');
    return services;
  }

  async function playWordWithVoice() {
    await toggleSwitch('Use the phone’s voice');
    await pressButton('Back');
    await openWord(water);
  }

  test('is not offered without a Bengali system voice', async () => {
    await renderSettings();
    expect(screen.queryByText('Use the phone’s voice')).toBeNull();
  });

  test('has a sample', async () => {
    const { systemVoice } = await renderSettingsWithVoice();
    await pressButton('Hear the phone’s voice');
    expect(systemVoice.spokenScripts).toHaveLength(1);
  });

  test('speaks in place of the clip', async () => {
    const services = await renderSettingsWithVoice();
    await playWordWithVoice();
    expect(services).toMatchObject({
      systemVoice: { spokenScripts: [water.script] },
      audio: { playedClips: [] },
    });
  });

  test('falls back to the clip when it fails', async () => {
    const { audio, systemVoice } = await renderSettingsWithVoice();
    systemVoice.setResult('failed');
    await playWordWithVoice();
    expect(audio.playedClips).toEqual([{ audioFile: water.audioFile, rate: 1 }]);
  });
});

describe('reset', () => {
  const history = { ...SCENARIOS.course_in_progress, isPremium: true };

  async function resetProgress() {
    await pressButton('Reset progress');
    await pressButton('Reset');
    await pressButton('Erase my progress');
    await pressButton('Back');
  }

  test.each([
    ['first', ['Cancel']],
    ['second', ['Reset', 'Keep my progress']],
  ])('keeps the progress when the %s confirmation is declined', async (_, labels) => {
    await renderSettings({ history });
    for (const label of ['Reset progress', ...labels, 'Back']) await pressButton(label);
    expect(getUnitButton(1)).toHaveAccessibleName(/5 of 5 lessons$/);
  });

  test('clears lessons, review words and the streak', async () => {
    await renderSettings({ history });
    await resetProgress();
    expect(getUnitButton(1)).toHaveAccessibleName(/0 of 5 lessons$/);
    expect(getTab('Review')).toHaveAccessibleName('Review');
    expect(screen.getByText('0 day streak')).toBeOnTheScreen();
  });

  test('keeps the subscription', async () => {
    await renderSettings({ history });
    await resetProgress();
    expect(listPremiumUnits()).toHaveLength(0);
  });

  test('keeps the settings', async () => {
    const services = await renderSettings({ history, settings: { dailyGoalMinutes: 15 } });
    await resetProgress();
    expect((await readStoredRecord(services, 'settings')).dailyGoalMinutes).toBe(15);
  });
});

describe('About', () => {
  beforeEach(async () => {
    await renderSettings();
    await pressButton('About Ektu');
  });

  test('shows the app version and the course edition', () => {
    expect(screen.getByText(/^Version .*· course edition \d+$/)).toBeOnTheScreen();
  });

  test.each([
    ['Privacy policy', 'We collect nothing'],
    ['Terms of use', 'Renewal and cancellation'],
  ])('opens the %s', async (label, sectionTitle) => {
    await pressButton(label);
    expect(getHeading(sectionTitle)).toBeOnTheScreen();
  });

  test('shows the text of a license', async () => {
    const license = listLicenses()[0]!;
    await pressButton('Licenses');
    await pressButton(license.name);
    expect(screen.getByText(license.text)).toBeOnTheScreen();
  });
});
