// Draws the app's PNGs from `apps/mobile/assets/icon.svg`. They are committed,
// so this is needed only after the drawing changes.
import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { join } from 'node:path'
import { ensureChromium } from './lib/chromium.js'
import { install } from './lib/install.js'
import { APP, E2E, main } from './lib/run.js'

const ASSETS = join(APP, 'assets')

const ROUNDED = '#ground { rx: 230px }'
const NO_GROUND = '#ground { display: none }'
const WHITE = '#bowl { fill: #fff; stroke: #fff }'
// Android's launchers may crop all but the middle 61%.
const SAFE_ZONE = '#mark { scale: 0.7 }'

const PICTURES = [
  ['icon', 1024, []],
  ['adaptive-icon', 1024, [NO_GROUND, SAFE_ZONE]],
  ['splash', 512, [ROUNDED]],
  ['favicon', 48, [ROUNDED, '#mark { scale: 1.2 }']],
  ['notification-icon', 96, [NO_GROUND, WHITE, '#mark { scale: 1.35 }']],
  ['../public/icon-192', 192, []],
  ['../public/icon-512', 512, []],
]

await main(async () => {
  await install()
  const { chromium } = createRequire(join(E2E, 'package.json'))(
    '@playwright/test',
  )
  const drawing = readFileSync(join(ASSETS, 'icon.svg'), 'utf8')
  const browser = await chromium.launch({ executablePath: ensureChromium() })
  try {
    const page = await browser.newPage()
    for (const [name, size, rules] of PICTURES) {
      await page.setViewportSize({ width: size, height: size })
      await page.setContent(
        `<style>body { margin: 0 } ${rules.join(' ')}</style>${drawing}`,
      )
      const path = join(ASSETS, `${name}.png`)
      await page.screenshot({ path, omitBackground: true })
    }
  } finally {
    await browser.close()
  }
})
