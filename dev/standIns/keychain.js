/** A keychain over a plain object, or over the browser's sessionStorage. */
export function createKeychain(items = {}) {
  return {
    read: async () => JSON.parse(items.keychain ?? null),
    async write({ userId, token }) {
      items.keychain = JSON.stringify({ userId, token })
    },
    async clear() {
      delete items.keychain
    }
  }
}
