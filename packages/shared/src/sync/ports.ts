// What sync needs from its surroundings. The app passes the phone's; the
// simulator passes ones that it can delay, break and replay.

/** The part of AsyncStorage that sync uses. */
export interface Storage {
  getAllKeys(): Promise<readonly string[]>
  multiGet(
    keys: string[],
  ): Promise<readonly (readonly [string, string | null])[]>
  multiSet(pairs: [string, string][]): Promise<void>
  multiRemove(keys: string[]): Promise<void>
}

export interface Clock {
  now(): number
  /** Runs `task` after a delay. The result cancels it. */
  after(delayMs: number, task: () => void): () => void
}

interface SocketListener {
  onOpen(): void
  onMessage(text: string): void
  onClose(): void
}

export interface Socket {
  send(text: string): void
  close(): void
}

export interface Ports {
  storage: Storage
  clock: Clock
  newId(): string
  /** From 0 up to 1. */
  random(): number
  openSocket(listener: SocketListener): Socket
}
