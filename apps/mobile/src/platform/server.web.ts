export const canChooseServer: boolean = false

export const defaultServer = (): string =>
  process.env.EXPO_PUBLIC_API_URL ?? window.location.origin

/** Takes a used join link out of the address bar, so a reload does not repeat it. */
export const forgetLink = (): void => window.history.replaceState(null, '', '/')
