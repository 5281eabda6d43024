export interface OfflineOptions {
  /** Resolves once the first screen is up. */
  shown: Promise<void>
  /** A new release is stored, and starts with `restart` or at the next visit. */
  onRelease(restart: () => void): void
}

/** Keeps the app's own files on the device. An installed app has them already. */
export const keepOffline: (options: OfflineOptions) => void = () => {}

/** Starts the server's release if it is not this one. An installed app has one only. */
export const restartIfReplaced = async (): Promise<void> => {}
