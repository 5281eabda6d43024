import { openFigures } from '@mess/shared/ledger/figures'
import { expect, it } from 'vitest'
import fixture from './outbox-format-1.json'
import { A_WHILE_MS, staged } from './stage'

// The first release wrote this outbox: one entry of each command that it could
// make offline. It is never regenerated, since phones still hold ones like it.
it('an outbox of format 1 is still shown and sent', () =>
  staged(async ({ world, time, phone, members, balances }) => {
    const ids = [world.houseId, phone.user.id, ...members.map(({ id }) => id)]
    const here = (text) =>
      fixture.houseUserAndMemberIds.reduce(
        (result, id, i) => result.replaceAll(id, ids[i]),
        text,
      )
    const entries = Object.values(fixture.records)
    for (const [key, entry] of Object.entries(fixture.records))
      phone.disk.records.set(here(key), here(JSON.stringify(entry)))

    phone.isOffline = true
    const tab = await phone.restart()
    await time.pass(3000)
    expect(tab.state.pending).toHaveLength(entries.length)
    expect(openFigures(tab.state.books)).toMatchObject(fixture.figures)

    phone.isOffline = false
    await time.pass(A_WHILE_MS)
    expect(tab.state).toMatchObject({ pending: [], notSaved: [] })
    expect([...world.answers.keys()]).toEqual(entries.map(({ id }) => id))
    expect(await balances()).toMatchObject(fixture.figures)
  }))
