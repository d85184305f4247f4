/** Packages that ship untranspiled code or ES modules only. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
  '@formatjs',
  'supercluster',
  'kdbush',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFiles: ['<rootDir>/dev/testing/jestSetup.ts'],
  testTimeout: 30_000,
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
};
