// What befalls a phone or the server between one action and the next.

const HOUR_MS = 3_600_000

const outage = (world, ms) => {
  world.isDown = true
  world.time.after(ms, () => {
    world.isDown = false
  })
}

/** Each returns false if it found nothing to happen to. */
export const MISHAPS = {
  'no network': ({ time, dice }, device) => {
    device.isOffline = true
    time.after(dice.between(2000, 40_000), () => {
      device.isOffline = false
      if (dice.chance(0.5)) for (const tab of device.tabs) tab.wake()
    })
  },
  'phone restart': (_world, device) => device.restart(),
  'second tab': (_world, device) => {
    if (device.tabs.length > 1) device.tabs[0].kill()
    return device.launch()
  },
  'sign-out': (_world, { tabs }) => tabs.length > 0 && tabs[0].signOut(),
  401: async ({ server }, { session }) => {
    if (!session) return false
    const headers = { authorization: `Bearer ${session.token}` }
    await server.handle({ method: 'POST', url: '/auth/logout', headers })
  },
  'skewed clock': ({ dice }, device) => {
    device.skew = dice.between(-600_000, 600_000)
  },
  'jumping clock': ({ dice, time }, device) => {
    const flatBattery = -time.now()
    device.skew = dice.pick([flatBattery, dice.between(-900, 900) * HOUR_MS])
  },
  'full storage': ({ dice, time }, { disk }) => {
    disk.quota = dice.pick([0, 600, 3000])
    time.after(dice.between(1000, 20_000), () => {
      disk.quota = Infinity
    })
  },
  'server restart': (world) => {
    world.server.restart()
    outage(world, world.dice.between(100, 8000))
  },
  'restored backup': async (world) => {
    const { server, backup, dice } = world
    if (dice.chance(0.4)) {
      world.backup = await server.backUp()
      return false
    }
    await server.restore(backup)
    outage(world, dice.between(0, 3000))
  },
  'a day passes': ({ time, dice }) => time.skip(dice.between(8, 60) * HOUR_MS),
}
