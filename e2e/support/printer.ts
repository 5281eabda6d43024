import type { Page } from '@playwright/test'
import { extractText } from 'unpdf'
import { button } from './steps'

// PDF.js extends the global `Iterator`, which Node 20 has only the prototype of.
globalThis.Iterator ??= {
  prototype: Object.getPrototypeOf(Object.getPrototypeOf([].values())),
}

/**
 * A headless browser has no print dialog. This takes the document that the app
 * asks it to print, and has Chromium print that to a PDF instead.
 */
export const attachPrinter = async (page: Page) => {
  let deliver
  await page.exposeFunction('deliverPrintJob', (job) => deliver(job))
  await page.addInitScript(() => {
    window.print = () =>
      top.deliverPrintJob({
        html: frameElement.srcdoc,
        fonts: [...document.fonts].map((face) => face.status),
      })
  })

  return async () => {
    const job = new Promise((resolve) => (deliver = resolve))
    await button(page, 'Export PDF').click()
    const { html, fonts } = await job
    const context = await page.context().browser().newContext()
    const sheet = await context.newPage()
    await sheet.goto(new URL('/health', page.url()).href)
    await sheet.setContent(html)
    await sheet.evaluate(() => document.fonts.ready)
    const pdf = await sheet.pdf({ preferCSSPageSize: true })
    await context.close()
    const { text: pages } = await extractText(new Uint8Array(pdf))
    return { pdf, pages, fonts, text: pages.join('\n') }
  }
}
