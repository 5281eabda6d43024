import type { Clock, Ports } from './ports'

/** A task that is scheduled at most once. */
export class Timer {
  private cancel: (() => void) | null = null

  constructor(
    private readonly clock: Clock,
    private readonly task: () => void,
  ) {}

  get isSet(): boolean {
    return this.cancel !== null
  }

  set(delayMs: number): void {
    this.clear()
    this.cancel = this.clock.after(delayMs, () => {
      this.cancel = null
      this.task()
    })
  }

  clear(): void {
    this.cancel?.()
    this.cancel = null
  }
}

const FIRST_WAIT_MS = 1000
const LONGEST_WAIT_MS = 30_000

/** Waits twice as long after each failure, with jitter so phones do not return at once. */
export class Backoff extends Timer {
  private failures = 0

  constructor(
    private readonly ports: Pick<Ports, 'clock' | 'random'>,
    retry: () => void,
  ) {
    super(ports.clock, retry)
  }

  fail(): void {
    const wait = Math.min(FIRST_WAIT_MS * 2 ** this.failures, LONGEST_WAIT_MS)
    this.failures += 1
    this.set(wait * (0.5 + this.ports.random() / 2))
  }

  reset(): void {
    this.failures = 0
    this.clear()
  }
}

export interface Flight<Result> {
  (): Promise<Result>
  /** Resolves once the runs that have been asked for are over. */
  landed(): Promise<unknown>
}

/**
 * Runs `task` one at a time. The promise is of a run that starts after the
 * call, and calls made during a run share the next one.
 */
export const singleFlight = <Result>(
  task: () => Promise<Result>,
): Flight<Result> => {
  let running: Promise<Result> | null = null
  let next: Promise<Result> | null = null
  const start = (): Promise<Result> => {
    next = null
    running = task().finally(() => {
      running = null
    })
    return running
  }
  return Object.assign(
    () => next ?? (running ? (next = running.then(start, start)) : start()),
    { landed: () => Promise.allSettled([next ?? running]) },
  )
}
