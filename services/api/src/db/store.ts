import type { Db } from './schema'

/** What one server process tells the others on its database. */
export type News =
  | { type: 'changed'; heads: [houseId: string, seq: number][] }
  | { type: 'signedOut'; tokenHash: string }

export interface PeerListener {
  onNews(news: News): void
  /** The line was down, and news may have gone by unheard. */
  onResume(): void
}

export interface Peers {
  tell(news: News): void
  listen(listener: PeerListener): void
}

/** An open, migrated database. */
export interface Store {
  db: Db
  /** Absent where the database admits one process only. */
  peers?: Peers
  close(): Promise<void>
}
