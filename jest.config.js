// These packages ship only as ES modules, which Jest has to transform.
const ES_MODULES = [
  ...[
    'htmlparser2',
    'entities',
    'dom\\w+',
    'dom-serializer',
    'encoding-sniffer',
    '@exodus',
    '@noble',
  ],
  ...[
    'franc-min',
    'trigram-utils',
    'n-gram',
    'collapse-white-space',
    'p-limit',
    'yocto-queue',
    'marked',
    'image-dimensions',
  ],
];
const NATIVE_MODULES = [
  '(jest-)?react-native',
  '@react-na',
  '@?expo',
  '@shopify',
  '@gorhom',
  '@bacons',
  'immer',
  'open-dyslexic',
  '@reduxjs',
  'react-redux',
  'standard-navigation',
];
const transforming = (packages) => [`/node_modules/(?!${packages.join('|')})`];

const NATIVE_TESTS = ['<rootDir>/test/device/', '<rootDir>/test/screens/'];

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['<rootDir>/test/support/phoneGlobals.js'],
  testMatch: NATIVE_TESTS.map((folder) => `${folder}**/*.test.js`),
  transformIgnorePatterns: transforming([...ES_MODULES, ...NATIVE_MODULES]),
});

export default {
  // The first run on a new machine has all of React Native to transform.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/test/**/*.test.js'],
      testPathIgnorePatterns: NATIVE_TESTS,
      transformIgnorePatterns: transforming(ES_MODULES),
    },
    phone('ios'),
    phone('android'),
  ],
};
