/** Storage over a plain object, or over the browser's sessionStorage. */
export function createStorage(items = {}) {
  return {
    getAllKeys: async () => Object.keys(items),
    getItem: async key => items[key] ?? null,
    async setItem(key, value) {
      items[key] = value
    },
    async removeItem(key) {
      delete items[key]
    },

    items
  }
}
