/** A phone's bundle is one file, but Google's library runs only once it is asked for. */
export const loadPrompt = async (): Promise<typeof import('./googlePrompt')> =>
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  require('./googlePrompt')
