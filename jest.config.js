// A zone with daylight saving time and a negative offset exposes UTC and 24-hour assumptions.
process.env.TZ = 'America/New_York';

const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
  '@shopify/flash-list',
];

const commonOptions = {
  roots: ['<rootDir>/src', '<rootDir>/scripts', '<rootDir>/dev'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/src/content/generated/.*\\.json$',
  ],
};

function createPhoneProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/__tests__/**/*.test.tsx'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    setupFilesAfterEnv: ['<rootDir>/src/test-utils/setup.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  maxWorkers: '100%',
  projects: [
    {
      ...commonOptions,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['**/__tests__/**/*.test.ts'],
      transform: {
        '\\.m?[jt]sx?$': 'babel-jest',
        '\\.mp3$': 'jest-expo/src/preset/assetFileTransformer.js',
      },
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
