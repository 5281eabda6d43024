import { BackHandler } from 'react-native'

/** Gives Android's back button to the newest listener. Returns its remover. */
export const onSystemBack = (listener: () => void): (() => void) => {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener()
    return true
  })
  return () => subscription.remove()
}
