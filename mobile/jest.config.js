// Runs the phone-only code (`*.test.tsx`) as iOS and as Android. Logic that needs no device runs in Vitest.
const esModules = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify',
  'uuid',
  'p-limit',
  'yocto-queue',
];

const projectFor = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/fake-device.ts'],
  transformIgnorePatterns: [`node_modules/(?!(${esModules.join('|')}))`],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^@contract/(.*)$': '<rootDir>/../contract/$1',
    '^axios$': '<rootDir>/../node_modules/axios/dist/node/axios.cjs',
  },
});

module.exports = { testTimeout: 60_000, projects: ['ios', 'android'].map(projectFor) };
