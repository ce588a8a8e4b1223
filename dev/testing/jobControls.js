import { sendSignal } from '../../server/db/signals.js'
import { waitUntil } from './waitUntil.js'

/** The queue goes by the database's clock, which tests cannot move. So they move the jobs. */
export function createJobControls(db) {
  /** Resolves once no job is running or due. Failed ones may be waiting for their retry. */
  function settle() {
    return waitUntil(async () => {
      const busy = await db.row(
        `SELECT id FROM pgboss.job WHERE state = 'active' OR start_after <= now()`
      )
      return busy === null
    })
  }

  async function skipAhead(durationMs) {
    const moved = await db.rows(
      `UPDATE pgboss.job SET start_after = start_after - $1 * interval '1 ms' RETURNING name`,
      [durationMs]
    )
    await sendSignal(db, 'jobs', [...new Set(moved.map(job => job.name))])
    await settle()
  }

  return { settle, skipAhead }
}
