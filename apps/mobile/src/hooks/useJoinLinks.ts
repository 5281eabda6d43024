import { parseInvitation } from '@mess/shared/input/invite'
import { resetTokenIn } from '@mess/shared/input/resetLink'
import { addEventListener, getInitialURL } from 'expo-linking'
import { useEffect } from 'react'
import { canChooseServer } from '../platform/server'
import { accountChanged } from '../store/account'
import { useAppDispatch } from '../store/store'

/** Keeps a join link or a reset link that opened the app until it is used. */
export const useJoinLinks = (): void => {
  const dispatch = useAppDispatch()
  useEffect(() => {
    const keep = (url: string | null): void => {
      const invitation = parseInvitation(url ?? '')
      if (invitation)
        dispatch(accountChanged({ invitation, foreignLink: null }))
      // Only the web app is sure to talk to the server that the link is from.
      const resetToken = canChooseServer ? null : resetTokenIn(url ?? '')
      if (resetToken !== null) dispatch(accountChanged({ resetToken }))
    }
    void getInitialURL().then(keep)
    const links = addEventListener('url', ({ url }) => keep(url))
    return () => links.remove()
  }, [dispatch])
}
