import { chromium } from '@playwright/test';
import fs from 'node:fs';
import path from 'node:path';

import { ALPONA_FILL_PATH, ALPONA_STROKE_PATH } from '../../src/theme/alpona';
import { DARK_PALETTE, LIGHT_PALETTE } from '../../src/theme/palette';
import { getChromiumOptions } from '../chromium';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/images');
const FONT_FILE =
  require.resolve('@expo-google-fonts/noto-serif-bengali/700Bold/NotoSerifBengali_700Bold.ttf');
const IMAGE_SIZE = 1024;

interface ImageSpec {
  fileName: string;
  color: string;
  background?: string;
  /** The share of the image's width that the alpona covers. */
  coverage: number;
  /** An icon is seen small, so its letter covers the alpona's inner rings. */
  isIcon?: boolean;
}

const IMAGES: ImageSpec[] = [
  {
    fileName: 'icon.png',
    color: LIGHT_PALETTE.featureAccent,
    background: LIGHT_PALETTE.featureEnd,
    coverage: 0.9,
    isIcon: true,
  },
  // Android masks all but the central 61% of an adaptive icon.
  {
    fileName: 'adaptive-icon.png',
    color: LIGHT_PALETTE.featureAccent,
    coverage: 0.6,
    isIcon: true,
  },
  { fileName: 'monochrome-icon.png', color: '#FFFFFF', coverage: 0.6, isIcon: true },
  { fileName: 'splash.png', color: LIGHT_PALETTE.accent, coverage: 0.98 },
  { fileName: 'splash-dark.png', color: DARK_PALETTE.accent, coverage: 0.98 },
];

function buildPage({ color, background = 'transparent', coverage, isIcon }: ImageSpec): string {
  const extent = 100 / coverage;
  const fontSize = isIcon ? 112 : 42;
  return `<style>
      @font-face { font-family: Bengali; src: url(data:font/ttf;base64,${fs.readFileSync(FONT_FILE, 'base64')}); }
      body { margin: 0; background: ${background}; }
    </style>
    <svg viewBox="${-extent} ${-extent} ${2 * extent} ${2 * extent}" style="display: block" fill="${color}">
      <mask id="ring"><circle r="110" fill="white"/><circle r="${isIcon ? 75 : 0}" fill="black"/></mask>
      <g mask="url(#ring)">
        <path d="${ALPONA_STROKE_PATH}" fill="none" stroke="${color}" stroke-width="${isIcon ? 3 : 1.4}" stroke-linejoin="round"/>
        <path d="${ALPONA_FILL_PATH}"/>
      </g>
      <text y="${fontSize * 0.31}" font-family="Bengali" font-size="${fontSize}" text-anchor="middle">এ</text>
    </svg>`;
}

async function renderImages(): Promise<void> {
  const browser = await chromium.launch(getChromiumOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const image of IMAGES) {
    await page.setContent(buildPage(image));
    await page.evaluate('document.fonts.ready');
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, image.fileName),
      omitBackground: !image.background,
    });
  }
  await browser.close();
}

void renderImages();
