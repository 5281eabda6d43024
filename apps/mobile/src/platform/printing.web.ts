import { NotoSansBengali_400Regular } from '@expo-google-fonts/noto-sans-bengali/400Regular'
import { NotoSansBengali_600SemiBold } from '@expo-google-fonts/noto-sans-bengali/600SemiBold'
import type { ReportFonts } from '@mess/shared/report/styles'
import { Asset } from 'expo-asset'

/** Some browsers read the frame long after `print` returns, so it is kept. */
let lastFrame: HTMLIFrameElement | undefined

/** The app's own files, which the browser keeps for use offline. */
export const reportFonts = async (): Promise<ReportFonts> => ({
  regular: Asset.fromModule(NotoSansBengali_400Regular).uri,
  bold: Asset.fromModule(NotoSansBengali_600SemiBold).uri,
})

/** Opens the browser's print dialog on a document, from which it saves a PDF. */
export const exportPdf = async (name: string, html: string): Promise<void> => {
  lastFrame?.remove()
  const frame = (lastFrame = document.createElement('iframe'))
  frame.title = name
  frame.style.cssText = 'position:fixed;width:0;height:0;visibility:hidden'
  frame.srcdoc = html
  await new Promise((resolve) => {
    frame.onload = resolve
    document.body.append(frame)
  })
  const view = frame.contentWindow as Window
  const loads: Promise<unknown>[] = []
  view.document.fonts.forEach((face) => loads.push(face.load()))
  await Promise.allSettled(loads)
  view.print()
}
