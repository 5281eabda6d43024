import { setStringAsync } from 'expo-clipboard'

const isCancelled = (error: unknown): boolean =>
  error instanceof Error && error.name === 'AbortError'

/** Many desktop browsers have no share sheet, nor has any page on plain HTTP. */
export const shareText = async (text: string): Promise<'shared' | 'copied'> => {
  try {
    await navigator.share({ text })
    return 'shared'
  } catch (error) {
    if (isCancelled(error)) return 'shared'
    if (await setStringAsync(text)) return 'copied'
    throw error
  }
}
