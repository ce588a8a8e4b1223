// Screens show times in the phone's time zone. In tests, the phone is in Paris.
process.env.TZ = 'Europe/Paris'

const PACKAGES_TO_TRANSFORM = [
  '@?react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'color',
  'immer',
  'react-error-boundary',
  'react-redux'
]

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['src'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['./dev/testing/app/setup.js'],
  testTimeout: 60000,
  transform: {
    '\\.jsx$': 'babel-jest',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js'
  },
  transformIgnorePatterns: [`node_modules/(?!${PACKAGES_TO_TRANSFORM.join('|')})`]
}
