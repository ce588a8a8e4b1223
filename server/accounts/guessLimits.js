import { RateLimiterPostgres } from 'rate-limiter-flexible'

import { Refusal } from '../../rules/Refusal.js'

const HOUR_S = 3600

export function createGuessLimits(pool) {
  return {
    activationCodes: createGuessLimit(pool, { name: 'activation', missesPerHour: 10 }),
    emailCodes: createGuessLimit(pool, { name: 'emailCode', missesPerHour: 10 }),
    newAddresses: createGuessLimit(pool, { name: 'newAddress', missesPerHour: 10 }),
    invitedAddresses: createGuessLimit(pool, { name: 'invitation', missesPerHour: 30 })
  }
}

/**
 * Returns a function to call with the outcome of each guess, before acting on it. Only misses
 * count, but past the limit a hit is refused too, or the answer would still tell them apart.
 */
function createGuessLimit(pool, { name, missesPerHour }) {
  const misses = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'guess_counts',
    tableCreated: true,
    keyPrefix: name,
    points: missesPerHour,
    duration: HOUR_S
  })

  return async ({ userId, isHit }) => {
    const count = isHit ? await misses.get(userId) : await misses.penalty(userId)
    const earlierMisses = (count?.consumedPoints ?? 0) - (isHit ? 0 : 1)
    if (earlierMisses >= missesPerHour) {
      throw new Refusal(429, 'Too many attempts. Try again in an hour.')
    }
  }
}
