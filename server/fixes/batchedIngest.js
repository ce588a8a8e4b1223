import { setTimeout as pause } from 'node:timers/promises'

import DataLoader from 'dataloader'

import { ingestFrames } from './ingestFrames.js'

const LONGEST_WAIT_MS = 10

/**
 * Returns a function that ingests one frame. Frames that arrive while a transaction is running share
 * the next one, so a busy server makes far fewer round trips and an idle one waits for nothing.
 */
export function createBatchedIngest(context) {
  let latestTransaction = Promise.resolve()

  function ingestBatch(arrivals) {
    latestTransaction = ingestFrames(context, arrivals)
    return latestTransaction
  }

  async function batchScheduleFn(startBatch) {
    await Promise.any([latestTransaction, pause(LONGEST_WAIT_MS)])
    setImmediate(startBatch)
  }

  const batches = new DataLoader(ingestBatch, { batchScheduleFn, maxBatchSize: 32, cache: false })

  return async arrival => {
    try {
      return await batches.load(arrival)
    } catch {
      // One frame's fault must not cost another its alarm.
      const [command] = await ingestFrames(context, [arrival])
      return command
    }
  }
}
