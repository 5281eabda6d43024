import { randomUUID } from 'node:crypto'

let latest: ScriptedSocket | undefined

/** Stands in for `WebSocket`: it says only what a test tells it to. */
export class ScriptedSocket {
  onmessage?: (event: { data: string }) => void

  constructor() {
    // eslint-disable-next-line @typescript-eslint/no-this-alias
    latest = this
  }

  send() {}
  close() {}
}

/** Returns a function that plays a house's next change, as made on another phone. */
export const scriptChanges = (house, head = { seq: 1, mark: 'first' }) => {
  let last = head
  return (rows) => {
    const [[entity, [{ id }]]] = Object.entries(rows)
    const change = {
      type: 'change',
      houseId: house.id,
      monthId: house.currentMonthId,
      entity,
      id,
      seq: last.seq + 1,
      mark: randomUUID(),
      previous: last.mark,
      commandId: randomUUID(),
      rows,
    }
    last = change
    latest.onmessage({ data: JSON.stringify(change) })
  }
}
