import type { ExpoConfig } from 'expo/config'

const ACCENT = '#ea8e4e'

const appId = process.env.APP_ID || 'com.example.mealmanager'
const buildNumber = Number(process.env.APP_BUILD_NUMBER || 1)

if (!/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/.test(appId)) {
  throw new Error(
    'APP_ID must be lower-case letters and digits, like com.example.meals.',
  )
}
if (!Number.isInteger(buildNumber) || buildNumber < 1) {
  throw new Error('APP_BUILD_NUMBER must be a whole number from 1 up.')
}

/** Phones hand a web link to an app only if it is HTTPS, on the usual port. */
const linkHost = /^https:\/\/([^/:]+)(?:\/|$)/i
  .exec(process.env.PUBLIC_URL || process.env.EXPO_PUBLIC_API_URL || '')?.[1]
  ?.toLowerCase()

/** Expo's template and libraries ask for these, and the app uses none. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
]

const config: ExpoConfig = {
  name: 'Meal Manager',
  slug: 'shared-house-meal-manager',
  // Google's sign-in page returns to the app by its identifier.
  scheme: ['mealmanager', appId],
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    buildNumber: String(buildNumber),
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription:
        'Meal Manager connects to your house’s server on this Wi-Fi.',
    },
  },
  android: {
    package: appId,
    versionCode: buildNumber,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ACCENT,
    },
    // A restored outbox would send old entries from a second phone.
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS,
    // Screens and sheets make room for the keyboard; panning would do it twice.
    softwareKeyboardLayoutMode: 'resize',
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: { scheme: 'https', host: linkHost, pathPrefix: '/join/' },
          },
        ]
      : undefined,
  },
  locales: {
    bn: {
      ios: {
        NSLocalNetworkUsageDescription:
          'মিল ম্যানেজার এই ওয়াই-ফাইয়ে আপনার মেসের সার্ভারে যুক্ত হয়।',
      },
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    // The first plugin has the last word on the native files.
    './access.plugin',
    './crashlytics.plugin',
    ['expo-localization', { supportedLocales: ['en', 'bn'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: ACCENT },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: '#f2f2f7',
        dark: { image: './assets/splash.png', backgroundColor: '#000000' },
      },
    ],
  ],
}

export default config
