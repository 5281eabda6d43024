/** The key is null when all of the storage was cleared. */
export const onOtherTabWrite = (
  listener: (key: string | null) => void,
): (() => void) => {
  const report = ({ key }: StorageEvent): void => listener(key)
  window.addEventListener('storage', report)
  return () => window.removeEventListener('storage', report)
}
