/** Packages that ship untranspiled code or ES modules only. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@formatjs',
  'supercluster',
  'kdbush',
];

/** Runs the tests in `directories` with the source files of `platform`. */
function defineProject(platform, directories) {
  return {
    preset: `jest-expo/${platform}`,
    roots: directories.map((directory) => `<rootDir>/${directory}`),
    testMatch: ['**/*.test.{ts,tsx}'],
    setupFiles: ['<rootDir>/dev/testing/jestSetup.ts'],
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transformIgnorePatterns: [
      `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      'node_modules/.*/lib/commonjs/.*\\.js$',
    ],
  };
}

module.exports = {
  projects: [
    defineProject('ios', ['src', 'dev', '__tests__']),
    defineProject('android', ['__tests__']),
  ],
  maxWorkers: '100%',
  testSequencer: '<rootDir>/dev/testing/TestSequencer.js',
  testTimeout: 30_000,
};
