import { boundHandoffTime } from '../../rules/alerts.js'
import { changeAlert } from '../alerts/changeAlert.js'
import { findAlert } from '../alerts/readAlert.js'
import { signalAlert } from '../alerts/signalAlert.js'
import { joinCase } from './cases.js'
import { insertHandoff } from './queries.js'

/** Records the handoff and queues the alert file in one transaction. It never waits for the centre. */
export function recordHandoff(context, caller, statedTime) {
  return changeAlert(context, caller, async (tx, beacon) => {
    const alert = await findAlert(tx, caller)
    const { startedAt } = alert
    const handoffAt = boundHandoffTime({ handoffAt: statedTime, startedAt, now: tx.now() })

    await insertHandoff(tx.db, { ...caller, handoffAt })
    if (beacon.openAlerts.length > 0) await joinCase(tx, beacon.id, caller)
    await signalAlert(tx, alert)
  })
}
