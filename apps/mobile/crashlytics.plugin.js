const { withPlugins, withPodfileProperties } = require('expo/config-plugins')
const files = require('./firebaseFiles')

// Firebase's pods need frameworks, and static ones rule out Swift packages.
const withStaticFrameworks = (config) =>
  withPodfileProperties(config, (mod) => {
    mod.modResults['ios.useFrameworks'] = 'static'
    mod.modResults['ios.forceStaticLinking'] = '["RNFBApp","RNFBCrashlytics"]'
    return mod
  })

/** Adds Crashlytics to the native projects, if its files were supplied. */
module.exports = (config) => {
  if (!files.android && !files.ios) return config
  config.android.googleServicesFile = files.android
  config.ios.googleServicesFile = files.ios
  return withPlugins(config, [
    ['@react-native-firebase/app', { ios: { disableSPM: true } }],
    '@react-native-firebase/crashlytics',
    withStaticFrameworks,
  ])
}
