const PLATFORMS = ['ios', 'android'];

// The in-memory backend runs in Node. babel-preset-expo would rewrite its `import.meta` for Metro.
const NODE_TRANSFORM = ['babel-jest', { plugins: ['babel-plugin-transform-import-meta'] }];

module.exports = {
  // The first test of a run also transforms all routes.
  testTimeout: 180_000,
  projects: PLATFORMS.map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/screens/**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/screens/support/setup.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transform: { '/server/src/.+\\.ts$': NODE_TRANSFORM },
  })),
};
