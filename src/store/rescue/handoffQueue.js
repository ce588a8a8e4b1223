// One storage key for each account and alert, holding the time of the handoff. Adding an entry is
// then a single write, which needs no read before it and cannot overwrite another entry.

function keyPrefix(userId) {
  return `handoff:1:${userId}:`
}

/** A write that fails is made again with the next attempt at the request. */
export function storeHandoff(storage, { userId, alertId, handoffAt }) {
  storage.setItem(keyPrefix(userId) + alertId, String(handoffAt)).catch(reportFailure)
}

/** An entry that stays behind is sent again at the next launch, and the server ignores the repeat. */
export function removeHandoff(storage, { userId, alertId }) {
  storage.removeItem(keyPrefix(userId) + alertId).catch(reportFailure)
}

export async function readHandoffs(storage, userId) {
  const prefix = keyPrefix(userId)
  const keys = await storage.getAllKeys()

  async function readEntry(key) {
    // A time that cannot be read must not cost the handoff. The server moves 0 to the alert's start.
    const handoffAt = Number(await storage.getItem(key)) || 0
    return { alertId: key.slice(prefix.length), handoffAt }
  }

  return Promise.all(keys.filter(key => key.startsWith(prefix)).map(readEntry))
}

function reportFailure() {
  console.warn('The handoff queue could not be written')
}
