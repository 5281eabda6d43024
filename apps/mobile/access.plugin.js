const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withPlugins,
} = require('expo/config-plugins')

// A server on the house's Wi-Fi speaks plain HTTP, which a release build
// refuses. Android cannot allow it for a range of addresses alone.
const withPlainHttp = (config) =>
  withAndroidManifest(config, (mod) => {
    const app = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults)
    app.$['android:usesCleartextTraffic'] = 'true'
    return mod
  })

// Notifications are local, but expo-notifications always asks for push.
const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment']
    return mod
  })

module.exports = (config) => withPlugins(config, [withPlainHttp, withoutPush])
