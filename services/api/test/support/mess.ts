import { caller, signUp } from './http'
import { openHouse } from './world'

/** A manager, a member and their house, on a server that one test owns. */
export const foundMess = async (url) => {
  const manager = await signUp(url, 'Mitu')
  const member = await signUp(url, 'Rafi')
  const house = await openHouse({ manager, member })
  return {
    manager,
    member,
    house,
    /** The manager, calling another server on the same database. */
    at: (other) => caller(other, manager.token),
  }
}

/** Every change of a house, checked to be one unbroken chain. */
export const wholeLog = async (api, path, since = 0) => {
  const log = []
  for (let more = true; more;) {
    const page = await api.get(`${path}/changes?since=${since + log.length}`)
    log.push(...page.changes)
    more = page.more
  }
  const broken = log.find(
    ({ seq, previous }, i) =>
      seq !== since + i + 1 || (i > 0 && previous !== log[i - 1].mark),
  )
  if (broken) throw new Error(`The log breaks at ${broken.seq}`)
  return log
}
