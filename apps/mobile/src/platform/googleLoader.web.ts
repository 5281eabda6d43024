export const loadPrompt = (): Promise<typeof import('./googlePrompt')> =>
  import('./googlePrompt')
