/** A reason not to start that the person at the terminal can put right. */
export class StartupError extends Error {}

export const codeOf = (error: unknown): string | undefined =>
  (error as { code?: string } | null)?.code

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error)
