/** Works each answer out once. */
export const cached = <Key, Value>(
  find: (key: Key) => Value,
): ((key: Key) => Value) => {
  const known = new Map<Key, Value>()
  return (key) => {
    const value = known.get(key) ?? find(key)
    known.set(key, value)
    return value
  }
}
