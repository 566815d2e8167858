import { test, type Page } from '@playwright/test';

import { buildRecords, type History, type ScenarioName } from '../../dev/scenarios';
import { bundledPack } from '../../src/content/generated/bundledPack';
import { RECORD_NAMES, serializeRecord } from '../../src/domain/recordFormat';
import type { Records } from '../../src/domain/records';
import { getStorageKey } from '../../src/services/storage';
import { Learner } from '../support/Learner';

const DEVICES = [
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
  { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
];
const LAYOUT_DELAY_MS = 250;

type CaptureScreen = (name: string) => Promise<void>;

/** Registers a tour once for each device. Each capture is saved in both themes. */
export function defineTour(
  title: string,
  runTour: (learner: Learner, captureScreen: CaptureScreen) => Promise<void>,
) {
  for (const { width, height, insets } of DEVICES) {
    test.describe(`${width}x${height}`, () => {
      test.use({
        viewport: { width, height },
        deviceScaleFactor: 2,
        contextOptions: { reducedMotion: 'reduce' },
      });

      test(title, async ({ page, context }) => {
        const session = await context.newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await runTour(new Learner(page), async name => {
          for (const colorScheme of ['dark', 'light'] as const) {
            await page.emulateMedia({ colorScheme });
            await page.waitForTimeout(LAYOUT_DELAY_MS);
            await page.screenshot({
              path: `dist/screenshots/${width}x${height}/${colorScheme}/${name}.png`,
            });
          }
        });
      });
    });
  }
}

export async function scrollToEnd(page: Page) {
  const { width, height } = page.viewportSize()!;
  await page.mouse.move(width / 2, height * 0.6);
  await page.mouse.wheel(0, 5000);
}

/** Relaunches the preview on `history`, after `editRecords` has adjusted it. */
export async function openHistory(
  learner: Learner,
  history: History,
  editRecords?: (records: Records) => void,
) {
  const records = buildRecords(history, bundledPack, new Date());
  editRecords?.(records);
  const items = RECORD_NAMES.map(name => [
    getStorageKey(name),
    serializeRecord(name, records[name]),
  ]);
  await relaunchWithItems(learner, 'onboarding_completed', Object.fromEntries(items));
}

export async function relaunchWithItems(
  learner: Learner,
  scenario: ScenarioName,
  items: Record<string, string>,
) {
  await learner.openApp(scenario);
  await learner.page.evaluate(storedItems => void Object.assign(localStorage, storedItems), items);
  await learner.page.reload();
  await learner.page.getByRole('heading').first().waitFor();
}
