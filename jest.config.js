const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const ESM_ONLY = 'p-timeout|debounce|supercluster|kdbush';
const SCRIPTS = '\\.[jt]sx?$';

function phoneProject(platform) {
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [babel, { caller }] = preset.transform[SCRIPTS];
  const [packages, ...tools] = preset.transformIgnorePatterns;
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/tests/phone/*.test.ts'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/tests/phone/native/install.ts'],
    transform: {
      ...preset.transform,
      [SCRIPTS]: [babel, { caller: { ...caller, supportsReactCompiler: true } }],
    },
    transformIgnorePatterns: [`${packages}(?!(${ESM_ONLY}|@gorhom|simple-icons)/)`, ...tools],
  };
}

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
    phoneProject('ios'),
    phoneProject('android'),
  ],
};
