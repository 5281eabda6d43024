import { readConfig } from '@mess/shared/api/accounts'
import { joinHouse } from '@mess/shared/api/houses'
import type { Invitation } from '@mess/shared/input/invite'
import { useCallback } from 'react'
import { problemIn, useProblemText } from '../../hooks/useProblemText'
import { newId } from '../../platform/ids'
import { accountChanged } from '../../store/account'
import { connection, openHouse } from '../../store/connection'
import { useAppDispatch, useAppSelector } from '../../store/store'

/**
 * Joins a house and opens it, or offers to go to the link's own server.
 * Resolves to the reason if it can do neither.
 */
export const useJoin = (): ((
  invitation: Invitation,
) => Promise<string | null>) => {
  const dispatch = useAppDispatch()
  const problemText = useProblemText()
  const ownServer = useAppSelector((state) => state.account.server)

  return useCallback(
    async ({ server = ownServer, ...invite }) => {
      try {
        const { client } = connection()
        // Neither server is given the other's secret.
        const isOurs =
          server === ownServer ||
          server === (await readConfig(client)).publicUrl
        if (!isOurs && 'joinToken' in invite)
          dispatch(accountChanged({ foreignLink: { server, ...invite } }))
        else await openHouse((await joinHouse(client, newId(), invite)).id)
        return null
      } catch (error) {
        return problemText(problemIn(error))
      }
    },
    [dispatch, ownServer, problemText],
  )
}
