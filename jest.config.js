import { availableParallelism } from 'node:os';
import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

// Jest loads CommonJS, so packages that ship only ES modules must be transformed.
const ES_MODULE_PACKAGES = [
  '@orpc',
  'arktype',
  'jose',
  'json-schema-typed',
  'p-limit',
  'p-timeout',
  'rou3',
  'unpdf',
  'yocto-queue',
];
const REACT_NATIVE_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
];

// unpdf exports its PDF.js build for `import` only. The path is relative to unpdf's own entry file.
const PDFJS_MAPPING = { '^unpdf/pdfjs$': './pdfjs.mjs' };

const SWC_TRANSFORM = ['@swc/jest', { jsc: { target: 'es2022' } }];

function defineAppProject(displayName, preset, testMatch) {
  const { watchPlugins, ...projectOptions } = preset;
  return {
    ...projectOptions,
    displayName,
    testMatch,
    moduleNameMapper: { ...preset.moduleNameMapper, ...PDFJS_MAPPING },
    testEnvironment: '<rootDir>/test/app/environment.cjs',
    setupFilesAfterEnv: ['<rootDir>/test/app/setup.ts'],
    // The server runs in the test process. It is Node code, which the phone's Babel preset must not rewrite.
    transform: {
      [`/(server|contract|node_modules/(${ES_MODULE_PACKAGES.join('|')}))/.+\\.[cm]?[jt]s$`]: SWC_TRANSFORM,
      ...preset.transform,
    },
    transformIgnorePatterns: [`/node_modules/(?!${[...ES_MODULE_PACKAGES, ...REACT_NATIVE_PACKAGES].join('|')})`],
  };
}

const ACCEPTANCE_TESTS = '<rootDir>/test/acceptance/**/*.test.tsx';

export default {
  globalSetup: '<rootDir>/test/server/global-setup.ts',
  globalTeardown: '<rootDir>/test/server/global-teardown.ts',
  testTimeout: 120_000,
  // Each worker's server opens up to 20 of PostgreSQL's default 100 connections.
  maxWorkers: Math.min(availableParallelism(), 3),
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      displayName: 'node',
      moduleNameMapper: PDFJS_MAPPING,
      testMatch: ['<rootDir>/{contract,server,dev/server,test}/**/*.test.ts'],
      transform: { '\\.[cm]?[jt]s$': SWC_TRANSFORM },
      transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
    },
    defineAppProject('ios', iosPreset, [ACCEPTANCE_TESTS, '<rootDir>/app/src/**/*.test.{ts,tsx}']),
    defineAppProject('android', androidPreset, [ACCEPTANCE_TESTS]),
  ],
};
