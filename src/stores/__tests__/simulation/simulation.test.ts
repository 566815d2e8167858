/**
 * @jest-environment ./src/test-utils/timeZoneEnvironment.ts
 */
import { installFakeClock } from '../../../test-utils/testStore';
import { createSimulation } from './simulation';

const STEP_COUNT = 10_000;

/** Each must occur, or the run proves nothing about it. */
const REQUIRED_EVENTS = [
  'dateChangeByTimeZone',
  'exit',
  'failedRead',
  'failedWrite',
  'interruptedWrite',
  'midnight',
  'reachedReviewCap',
  'refusedPremiumLesson',
  'relaunch',
  'relockedPremiumLesson',
  'reset',
  'startedPremiumLesson',
  'storeFault',
];

test('10,000 random steps lose no saved progress and open no premium unit unpaid', async () => {
  installFakeClock();
  const { observedEvents, performRandomStep, relaunchApp } = await createSimulation(1);

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    await performRandomStep().catch((error: unknown) => {
      throw new Error(`Step ${stepIndex} failed: ${String(error)}`, { cause: error });
    });
  }
  await relaunchApp();

  expect([...observedEvents].sort()).toEqual(REQUIRED_EVENTS);
});
