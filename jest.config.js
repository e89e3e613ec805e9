const transform = {
  '\\.[jt]sx?$': ['babel-jest', { presets: [require.resolve('expo/internal/babel-preset')] }],
};

module.exports = {
  // The first render of a test file transforms every route on a cold cache.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'core',
      roots: ['<rootDir>/packages'],
      transform,
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/{components,contexts,dev,features,locales,services,theme}/**/*.test.{ts,tsx}'],
      modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/scripts/'],
      setupFiles: ['<rootDir>/test/setup.ts'],
      moduleNameMapper: { '\\.svg$': '<rootDir>/test/SvgStub.tsx', '^@/(.*)$': '<rootDir>/$1' },
    },
  ],
};
