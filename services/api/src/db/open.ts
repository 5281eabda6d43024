import { openPostgres } from './postgres/open'
import { openFolder, openInMemory } from './sqlite/open'
import type { Store } from './store'

export interface StoreOptions {
  /** The embedded database's folder. Null keeps everything in memory. */
  dataDir: string | null
  /** PostgreSQL, in place of the embedded database. */
  databaseUrl?: string
}

export const openStore = ({
  dataDir,
  databaseUrl,
}: StoreOptions): Promise<Store> => {
  if (databaseUrl) return openPostgres(databaseUrl)
  return dataDir === null ? openInMemory() : openFolder(dataDir)
}
