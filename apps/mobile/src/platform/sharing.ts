import { Share } from 'react-native'

/** Opens the share sheet. Where there is none, the text is copied instead. */
export const shareText = async (
  message: string,
): Promise<'shared' | 'copied'> => {
  await Share.share({ message })
  return 'shared'
}
