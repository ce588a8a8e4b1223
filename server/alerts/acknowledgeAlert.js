import { checkMayAcknowledge } from '../../rules/alerts.js'
import { changeAlert } from './changeAlert.js'
import { markAcknowledged } from './queries.js'
import { signalAlert } from './signalAlert.js'

export function acknowledgeAlert(context, caller) {
  return changeAlert(context, caller, async (tx, beacon) => {
    checkMayAcknowledge(beacon.roles)
    const acknowledged = await markAcknowledged(tx.db, { ...caller, now: tx.now() })
    if (acknowledged) await signalAlert(tx, acknowledged)
  })
}
