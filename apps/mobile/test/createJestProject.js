const path = require('node:path');

// These packages publish ES modules or untranspiled sources, which Jest must pass through Babel.
const UNTRANSPILED_PACKAGES = [
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  '@expo',
  'character-',
  'comma-separated-tokens',
  'decode-named-character-reference',
  'expo',
  'hast',
  'immer',
  'is-(alpha|decimal|hexadecimal)',
  'lucide-react-native',
  'marked',
  'parse-entities',
  'property-information',
  'react-native',
  'react-redux',
  'refractor',
  'remend',
  'space-separated-tokens',
  'standard-navigation',
  'uuid',
];

const gestureHandlerDirectory = path.dirname(
  require.resolve('react-native-gesture-handler/package.json')
);

/** Returns a Jest project that resolves modules and `Platform.OS` for `platform`. */
module.exports = function createJestProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    roots: ['src', 'dev', 'scripts'].map(directory => `<rootDir>/${directory}`),
    testMatch: ['**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: {
      // Without `engine`, Babel rewrites named capture groups, which breaks marked's composed patterns.
      '\\.(js|mjs|ts|tsx)$': [
        'babel-jest',
        { caller: { name: 'metro', engine: 'hermes', platform } },
      ],
      '\\.ttf$': require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js'),
    },
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      // remend exports only an `import` condition, which Jest does not resolve.
      '^remend$': '<rootDir>/../../node_modules/remend/dist/index.js',
      '^react-native-gesture-handler/ReanimatedSwipeable$': `${gestureHandlerDirectory}/src/components/ReanimatedSwipeable`,
    },
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
};
