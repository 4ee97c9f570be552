export function createStorage(settings) {
  const items = { settings }
  return { items, get: async () => items, set: async (changes) => Object.assign(items, changes) }
}
