import { TurboModuleRegistry } from 'react-native'

type Firebase = typeof import('@react-native-firebase/crashlytics')

const withCrashlytics = (task: (firebase: Firebase) => void): void => {
  // Expo Go lacks the native module, as does a build without Firebase's files.
  if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) return
  try {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- it needs the native module to load
    task(require('@react-native-firebase/crashlytics') as Firebase)
  } catch {
    // A report that cannot be made is dropped.
  }
}

/** From now on Crashlytics also hears of uncaught JavaScript errors. */
export const startCrashReports = (): void =>
  withCrashlytics(({ getCrashlytics }) => getCrashlytics())

/** For a crash that the app caught. No user or house is attached. */
export const reportCrash = (error: Error): void =>
  withCrashlytics(({ getCrashlytics, recordError }) =>
    recordError(getCrashlytics(), error),
  )
