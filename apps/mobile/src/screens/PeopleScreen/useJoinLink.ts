import { readConfig } from '@mess/shared/api/accounts'
import { readHouse } from '@mess/shared/api/houses'
import { joinLink } from '@mess/shared/input/invite'
import type { House } from '@mess/shared/ledger/rows'
import { useEffect, useState } from 'react'
import { connection } from '../../store/connection'
import { useAppSelector } from '../../store/store'

const fetchLink = async (
  houseId: string,
  server: string,
): Promise<string | null> => {
  const { client } = connection()
  const [{ joinToken }, { publicUrl }] = await Promise.all([
    readHouse(client, houseId),
    readConfig(client),
  ])
  return joinToken ? joinLink(publicUrl ?? server, joinToken) : null
}

interface JoinLink {
  link: string | null
  whyMissing: 'linkFailed' | 'linkLoading' | 'linkOffline'
  retry(): void
}

/** The link's token is never stored on the phone, so it takes a connection. */
export const useJoinLink = ({ id, code }: House): JoinLink => {
  const server = useAppSelector((state) => state.account.server)
  const online = useAppSelector((state) => state.sync.online)
  // The House ID and the token are replaced together, so the ID dates an answer.
  const [answer, setAnswer] = useState<{ code: string; link: string | null }>()
  const isAnswered = answer?.code === code
  const link = isAnswered ? answer.link : null

  const [attempt, setAttempt] = useState(0)
  useEffect(() => {
    if (!online || link) return
    let isWanted = true
    void fetchLink(id, server)
      .catch(() => null)
      .then((fetched) => isWanted && setAnswer({ code, link: fetched }))
    return () => {
      isWanted = false
    }
  }, [id, code, server, online, link, attempt])

  const retry = () => {
    setAnswer(undefined)
    setAttempt(attempt + 1)
  }
  const whenOnline = isAnswered ? 'linkFailed' : 'linkLoading'
  return {
    link,
    whyMissing: online ? whenOnline : 'linkOffline',
    retry,
  }
}
