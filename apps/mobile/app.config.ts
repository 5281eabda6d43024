import type { ExpoConfig } from 'expo/config'

const config: ExpoConfig = {
  name: 'Meal Manager',
  slug: 'shared-house-meal-manager',
  scheme: 'mealmanager',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: [['expo-secure-store', { faceIDPermission: false }]],
}

export default config
