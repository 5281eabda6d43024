// Packages that jest-expo leaves alone, but that load as ES modules here.
const ES_MODULES = [
  '@gorhom',
  '@reduxjs',
  'd3-',
  'immer',
  'intl-pluralrules',
  'react-redux',
  'redux',
  'reselect',
  'uuid',
]

const projectFor = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`)
  const [packages, ...others] = preset.transformIgnorePatterns
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    // Babel's helpers are among pnpm's hoisted packages, not the app's own.
    modulePaths: ['<rootDir>/../../node_modules/.pnpm/node_modules'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      packages.replace('(?!(', `(?!(${ES_MODULES.join('|')}|`),
      ...others,
    ],
  }
}

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  // With a cold cache, the first render also compiles React Native.
  testTimeout: 120_000,
}
