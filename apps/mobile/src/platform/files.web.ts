/** Safari reads the file some time after the click. */
const KEEP_URL_MS = 60_000

export const saveCsv = async (name: string, text: string): Promise<void> => {
  const file = new Blob([text], { type: 'text/csv;charset=utf-8' })
  const link = document.createElement('a')
  link.href = URL.createObjectURL(file)
  link.download = name
  link.click()
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_URL_MS)
}
