const sizeOf = (records) =>
  [...records.values()].reduce((sum, value) => sum + value.length, 0)

/** A phone's storage: in order, sometimes slow, and with no atomic write of several keys. */
export class Disk {
  records = new Map()
  quota = Infinity
  /** Told of each key that a tab changes, as a browser tells its other tabs. */
  watchers = new Set()
  lastFullAt = -1
  operations = 0

  constructor(world) {
    this.world = world
    this.inTurn = world.time.lane()
  }

  set(key, value) {
    const growth = value.length - (this.records.get(key)?.length ?? 0)
    if (growth > 0 && sizeOf(this.records) + growth > this.quota) {
      this.lastFullAt = this.world.time.elapsed
      throw new Error('The quota has been exceeded')
    }
    this.records.set(key, value)
  }

  /** What a tab had asked for but not yet got dies with it. */
  portFor(tab) {
    const { dice, strikes } = this.world
    const later = (task) =>
      new Promise((resolve, reject) => {
        const delay = strikes('slow storage') ? dice.between(100, 2000) : 2
        this.inTurn(delay, () => {
          this.operations += 1
          try {
            if (tab.isRunning) resolve(task())
          } catch (error) {
            reject(error)
          }
        })
      })
    const changed = (key) => this.watchers.forEach((tell) => tell(tab, key))
    return {
      getAllKeys: () => later(() => [...this.records.keys()]),
      multiGet: (keys) =>
        later(() => keys.map((key) => [key, this.records.get(key) ?? null])),
      multiSet: (pairs) =>
        later(() => {
          for (const [key, value] of pairs) {
            this.set(key, value)
            changed(key)
          }
        }),
      multiRemove: (keys) =>
        later(() => {
          for (const key of keys) if (this.records.delete(key)) changed(key)
        }),
    }
  }
}
