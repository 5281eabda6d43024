import { NotoSansBengali_400Regular } from '@expo-google-fonts/noto-sans-bengali/400Regular'
import { NotoSansBengali_600SemiBold } from '@expo-google-fonts/noto-sans-bengali/600SemiBold'
import { PAGE, type ReportFonts } from '@mess/shared/report/styles'
import { Asset } from 'expo-asset'
import { File, Paths } from 'expo-file-system'
import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'

/** On iOS the printed page can load no local file, so the font goes inside it. */
const embedded = async (font: number): Promise<string> => {
  const { localUri, uri } = await Asset.fromModule(font).downloadAsync()
  return `data:font/ttf;base64,${await new File(localUri ?? uri).base64()}`
}

export const reportFonts = async (): Promise<ReportFonts> => ({
  regular: await embedded(NotoSansBengali_400Regular),
  bold: await embedded(NotoSansBengali_600SemiBold),
})

/** Prints a document to `name`.pdf, and hands that to the share sheet. */
export const exportPdf = async (name: string, html: string): Promise<void> => {
  const { width, height, margin } = PAGE
  const { uri } = await printToFileAsync({
    html,
    width,
    height,
    // Android would follow the phone's text size, which the grid has no room for.
    textZoom: 100,
    // For iOS. Android takes its margins from the document.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
  })
  const file = new File(Paths.cache, `${name}.pdf`)
  await new File(uri).move(file, { overwrite: true })
  await shareAsync(file.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: name,
  })
}
