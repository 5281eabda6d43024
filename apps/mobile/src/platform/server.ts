import Constants from 'expo-constants'

const DEV_PORT = 4780

/** Whether the user may point the app at another server. */
export const canChooseServer: boolean = true

/** The build's own server or, under Expo's dev server, the API on that computer. */
export const defaultServer = (): string => {
  const devHost = Constants.expoConfig?.hostUri?.split(':')[0]
  return (
    process.env.EXPO_PUBLIC_API_URL ??
    (devHost ? `http://${devHost}:${DEV_PORT}` : '')
  )
}
