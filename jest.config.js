// Runs the app's tests under the iOS and the Android preset.
import expoPreset from 'jest-expo/jest-preset.js';

// These packages publish only ES modules, so Babel must transform them too.
const ES_MODULE_PACKAGES = [
  'immer',
  'react-redux',
  '@reduxjs/toolkit',
  'd3-.*',
  'internmap',
  'uuid',
  '@exodus/bytes',
  '@noble/hashes',
  'gifted-charts-core',
  'reanimated-color-picker',
];

const [packagePattern, ...otherPatterns] = expoPreset.transformIgnorePatterns;

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.js'],
    testPathIgnorePatterns: ['<rootDir>/test/gateway/', '<rootDir>/test/release/'],
    modulePathIgnorePatterns: ['<rootDir>/dist/'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpJest.js'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
  };
}

export default { projects: [createProject('ios'), createProject('android')], testTimeout: 120_000 };
