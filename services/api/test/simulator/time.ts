const nextTurn = () => new Promise((resolve) => setImmediate(resolve))

/** Time that moves only from one scheduled task to the next. */
export class VirtualTime {
  /** What timers count. */
  elapsed = 0
  /** Latest first. */
  tasks = []

  constructor(start) {
    this.start = start
  }

  now() {
    return this.start + this.elapsed
  }

  /** Moves the calendar on with every timer suspended, as over a night. */
  skip(ms) {
    this.start += ms
  }

  /** A task that returns a promise has the world to itself until it settles. */
  after(delayMs, run) {
    const task = { at: this.elapsed + Math.ceil(delayMs), run }
    const place = this.tasks.findLastIndex(({ at }) => at > task.at)
    this.tasks.splice(place + 1, 0, task)
    return () => {
      task.run = null
    }
  }

  /** Runs tasks one after another with a delay each, never out of order. */
  lane() {
    let freeAt = 0
    return (delayMs, run) => {
      freeAt = Math.max(freeAt, this.elapsed + delayMs)
      this.after(freeAt - this.elapsed, run)
    }
  }

  async pass(ms) {
    const end = this.elapsed + ms
    await nextTurn()
    while (this.tasks.at(-1)?.at <= end) {
      const { at, run } = this.tasks.pop()
      if (!run) continue
      this.elapsed = at
      await run()
      await nextTurn()
    }
    this.elapsed = end
  }
}
