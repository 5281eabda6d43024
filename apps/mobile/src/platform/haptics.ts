import { selectionAsync } from 'expo-haptics'

/** A light tap that confirms a change. Silent on devices without haptics. */
export const tick = (): void => {
  selectionAsync().catch(() => undefined)
}
