import { parseInvitation } from '@mess/shared/input/invite'
import { addEventListener, getInitialURL } from 'expo-linking'
import { useEffect } from 'react'
import { accountChanged } from '../store/account'
import { useAppDispatch } from '../store/store'

/** Keeps a join link that opened the app until someone is signed in to use it. */
export const useJoinLinks = (): void => {
  const dispatch = useAppDispatch()
  useEffect(() => {
    const keep = (url: string | null): void => {
      const invitation = parseInvitation(url ?? '')
      if (invitation) dispatch(accountChanged({ invitation }))
    }
    void getInitialURL().then(keep)
    const links = addEventListener('url', ({ url }) => keep(url))
    return () => links.remove()
  }, [dispatch])
}
