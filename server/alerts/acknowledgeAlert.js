import { checkMayAcknowledge } from '../../rules/alerts.js'
import { changeAlert } from './changeAlert.js'
import { markAcknowledged } from './queries.js'

export function acknowledgeAlert(context, caller) {
  return changeAlert(context, caller, async (tx, beacon) => {
    checkMayAcknowledge(beacon.roles)
    await markAcknowledged(tx.db, { ...caller, now: tx.now() })
  })
}
