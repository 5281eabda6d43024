import { writeMakingRoom } from './cache'
import { joinDropped, type Dropped } from './dropped'
import type { Storage } from './ports'
import { Shelf, createQueue } from './shelf'

/** What restored backups dropped from each house, kept until it is dismissed. */
export class Losses {
  private readonly known = new Map<string, Dropped>()
  private readonly shelf: Shelf
  private readonly inTurn = createQueue()

  constructor(
    private readonly storage: Storage,
    owner: string,
  ) {
    this.shelf = new Shelf(storage, `dropped|${owner}`)
  }

  of(houseId: string): Dropped | null {
    return this.known.get(houseId) ?? null
  }

  /** Takes in what an earlier run or another tab stored. */
  load(houseId: string): Promise<void> {
    return this.inTurn(async () => {
      const [stored] = await this.shelf.read<Dropped>(houseId)
      if (!stored) return
      this.known.set(houseId, joinDropped(stored, this.of(houseId)))
    })
  }

  /** Shows at once; resolves when it is stored. */
  async add(houseId: string, dropped: Dropped): Promise<void> {
    this.known.set(houseId, joinDropped(this.of(houseId), dropped))
    await this.load(houseId)
    await this.inTurn(async () => {
      const all = this.of(houseId)
      if (!all) return
      await writeMakingRoom(this.storage, () =>
        this.shelf.write([houseId, JSON.stringify(all)]),
      )
    })
  }

  dismiss(houseId: string): Promise<void> {
    this.known.delete(houseId)
    return this.inTurn(() => {
      this.known.delete(houseId)
      return this.shelf.remove([houseId])
    })
  }
}
