import { readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { brotliCompress, gzip } from 'node:zlib'

const PACKERS = { br: promisify(brotliCompress), gz: promisify(gzip) }

/** Puts `.br` and `.gz` copies beside the scripts and fonts that never change. */
export const compressFiles = (folder) =>
  Promise.all(
    readdirSync(folder, { recursive: true })
      .filter((name) => /[\da-f]{32}\.(js|ttf)$/.test(name))
      .flatMap((name) =>
        Object.entries(PACKERS).map(async ([ending, pack]) => {
          const file = join(folder, name)
          const packed = await pack(readFileSync(file), { level: 9 })
          writeFileSync(`${file}.${ending}`, packed)
        }),
      ),
  )
