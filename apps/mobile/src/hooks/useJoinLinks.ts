import { parseInvitation } from '@mess/shared/input/invite'
import { resetTokenIn } from '@mess/shared/input/resetLink'
import { addEventListener, getInitialURL } from 'expo-linking'
import { useEffect, useState } from 'react'
import { canChooseServer } from '../platform/server'
import { accountChanged } from '../store/account'
import { useAppDispatch } from '../store/store'

/**
 * Keeps a join link or a reset link that opened the app until it is used.
 * False until that link is read, as a house on show would clear the address bar.
 */
export const useJoinLinks = (): boolean => {
  const [isRead, setIsRead] = useState(false)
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
    void getInitialURL()
      .then(keep)
      .finally(() => setIsRead(true))
    const links = addEventListener('url', ({ url }) => keep(url))
    return () => links.remove()
  }, [dispatch])
  return isRead
}
