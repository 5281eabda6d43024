const CHECK_MS = 15_000
const TOO_LATE_MS = 3_600_000

export const partsOfTime = (
  time: string,
): { hour: number; minute: number } => ({
  hour: Number(time.slice(0, 2)),
  minute: Number(time.slice(3)),
})

const lastTimeItWas = (time: string, now: number): number => {
  const { hour, minute } = partsOfTime(time)
  const date = new Date(now)
  if (date.setHours(hour, minute, 0, 0) > now) date.setDate(date.getDate() - 1)
  return date.getTime()
}

/**
 * Runs `task` each day at HH:mm while the app is running. It watches the clock,
 * since one long timer stands still while a device sleeps. The result stops it.
 */
export const everyDayAt = (time: string, task: () => void): (() => void) => {
  let checked = Date.now()
  const timer = setInterval(() => {
    const now = Date.now()
    const due = lastTimeItWas(time, now)
    if (due > checked && now - due < TOO_LATE_MS) task()
    checked = now
  }, CHECK_MS)
  return () => clearInterval(timer)
}
