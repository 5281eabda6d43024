export const canChooseServer: boolean = false

export const defaultServer = (): string =>
  process.env.EXPO_PUBLIC_API_URL ?? window.location.origin
