/** Tells which stored key another tab changed. A phone runs one copy of the app. */
export const onOtherTabWrite: (
  listener: (key: string | null) => void,
) => () => void = () => () => {}
