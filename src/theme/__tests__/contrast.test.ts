import { calculateContrast, MIN_ICON_CONTRAST, MIN_TEXT_CONTRAST } from '../../test-utils/contrast';
import { DARK_PALETTE, LIGHT_PALETTE, type ColorName } from '../palette';

type BackgroundsByColor = Partial<Record<ColorName, ColorName[]>>;

const PAGE_BACKGROUNDS: ColorName[] = [
  'screenBackground',
  'headerBackground',
  'cardBackground',
  'tabBarBackground',
];
const TINTED_BACKGROUNDS: ColorName[] = ['accentContainer', 'successContainer', 'errorContainer'];

const TEXT_BACKGROUNDS: BackgroundsByColor = {
  foreground: [...PAGE_BACKGROUNDS, ...TINTED_BACKGROUNDS, 'controlBackground'],
  foregroundSecondary: [...PAGE_BACKGROUNDS, ...TINTED_BACKGROUNDS, 'controlBackground'],
  accentForeground: [...PAGE_BACKGROUNDS, ...TINTED_BACKGROUNDS, 'controlBackground'],
  success: ['successContainer'],
  error: ['errorContainer', 'screenBackground', 'cardBackground'],
  onAccent: ['accent', 'featureAccent'],
  onStatus: ['success', 'error'],
  onFeature: ['featureStart', 'featureEnd'],
  featureLabel: ['featureStart', 'featureEnd'],
};

/** Pairs that only icons use. An icon in a text pair is covered by the stricter minimum. */
const ICON_BACKGROUNDS: BackgroundsByColor = {
  success: ['screenBackground', 'headerBackground', 'cardBackground'],
};

function listPairs(backgroundsByColor: BackgroundsByColor) {
  return Object.entries(backgroundsByColor).flatMap(([color, backgrounds]) =>
    backgrounds.map(background => [color as ColorName, background] as const),
  );
}

test('black on white has a contrast of 21:1', () => {
  expect(calculateContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('the %s palette', (_, palette) => {
  test.each(listPairs(TEXT_BACKGROUNDS))('%s text on %s reaches 4.5:1', (color, background) => {
    expect(calculateContrast(palette[color], palette[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each(listPairs(ICON_BACKGROUNDS))('a %s icon on %s reaches 3:1', (color, background) => {
    expect(calculateContrast(palette[color], palette[background])).toBeGreaterThanOrEqual(
      MIN_ICON_CONTRAST,
    );
  });
});
