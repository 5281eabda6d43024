export const onNetworkChange = (
  listener: (isUp: boolean) => void,
): (() => void) => {
  const events = ['online', 'offline']
  const report = (): void => listener(navigator.onLine)
  for (const event of events) window.addEventListener(event, report)
  return () => {
    for (const event of events) window.removeEventListener(event, report)
  }
}
