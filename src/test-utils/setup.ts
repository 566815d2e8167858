import 'react-native-gesture-handler/jestSetup';

import { format } from 'node:util';
import { NativeModules } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout. Without a viewport, FlashList renders no row or every row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 600 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 600 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

// On Android, importing the time picker requires its native modules.
for (const moduleName of [
  'RNCDatePicker',
  'RNCTimePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
]) {
  NativeModules[moduleName] = { open: jest.fn(), dismiss: jest.fn(async () => true) };
}

/** A Wednesday, at noon local time. */
const START_TIME = new Date(2027, 0, 13, 12);

let consoleMessages: string[] = [];

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME, doNotFake: ['nextTick', 'queueMicrotask'] });
  jest.clearAllMocks();
  consoleMessages = [];
  for (const level of ['warn', 'error'] as const) {
    jest.spyOn(console, level).mockImplementation((...values: unknown[]) => {
      consoleMessages.push(format(...values));
    });
  }
});

// A warning, such as one about a missing act() or key, fails the test that caused it.
afterEach(() => {
  jest.clearAllTimers();
  expect(consoleMessages).toEqual([]);
});
