const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const ESM_ONLY = 'p-timeout|debounce|supercluster|kdbush';

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/tests/{domain,stores,services,locales,project}/**/*.test.ts'],
      transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY})/)`],
      moduleNameMapper,
    },
  ],
};
