import { checkBundleSize, checkBundleSources, MAX_BUNDLE_BYTES } from '../bundleRules';

it.each([
  '/dev/index.ts',
  '/e2e/helpers.ts',
  '/src/domain/__tests__/fixtures.ts',
  '/src/App.test.tsx',
])('rejects the source %s', source => {
  expect(checkBundleSources([source])).toEqual([expect.stringContaining(source)]);
});

it.each(['/index.ts', '/src/services/device.ts', '/node_modules/library/dev/index.js'])(
  'accepts the source %s',
  source => {
    expect(checkBundleSources([source])).toEqual([]);
  },
);

it('accepts a bundle at the size limit', () => {
  expect(checkBundleSize(MAX_BUNDLE_BYTES)).toEqual([]);
});

it('rejects a bundle above the size limit', () => {
  expect(checkBundleSize(MAX_BUNDLE_BYTES + 1)).toHaveLength(1);
});
