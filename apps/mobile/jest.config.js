const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/support/nativeParts.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  // These ship as ES modules or untranspiled source.
  transformIgnorePatterns: [
    '/node_modules/(?!\\.pnpm|@?react-native|@?expo|jest-expo|@react-navigation|standard-navigation|@gorhom|@reduxjs|react-redux|immer|uuid|axios|i18next|react-i18next)',
  ],
})

module.exports = {
  projects: ['ios', 'android'].map(project),
  testTimeout: 120_000,
}
