import { expect, it } from 'vitest'
import { newDatabase } from './support/databases'
import { PASSWORD, caller } from './support/http'
import { foundMess } from './support/mess'
import { spawnServer } from './support/process'
import { listenAt } from './support/socket'
import { eventually } from './support/world'

it('no token, password, hash or join link reaches a log, or a member who may not invite', async () => {
  const server = await spawnServer(await newDatabase({ lasting: true }))
  const { house, manager, member } = await foundMess(server.url)
  const { path } = house
  const room = await listenAt(server.url, member.token, house.id)
  const { email } = manager.user
  const nobody = caller(server.url)
  await nobody.send('POST', '/auth/login', { email, password: `${PASSWORD}!` })
  await manager.must('PATCH', path, { name: 'Mess 4C' })
  const { joinToken } = await manager.must('POST', `${path}/invite`, {})
  await fetch(`${server.url}/join/${joinToken}`).then((page) => page.text())
  await eventually(() => expect(room.changes()).toHaveLength(2))

  const lists = ['members', 'snapshot', 'changes', 'audit']
  const seen = [
    room.messages,
    await member.must('POST', '/houses/join', {
      code: (await member.get(path)).code,
    }),
    await member.get('/houses'),
    await member.get(path),
    await member.get(house.month),
    ...(await Promise.all(lists.map((list) => member.get(`${path}/${list}`)))),
  ]
  await server.kill('SIGTERM')
  const told = JSON.stringify(seen) + server.output()
  expect(told).toContain('Mess 4C')
  for (const secret of [
    ...[house.joinToken, joinToken, manager.token, member.token],
    ...[PASSWORD, '$argon2', email],
  ]) {
    expect(secret.length).toBeGreaterThan(6)
    expect(told).not.toContain(secret)
  }
})
