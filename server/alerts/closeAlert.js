import { checkMayClose } from '../../rules/alerts.js'
import { changeAlert } from './changeAlert.js'
import { markClosed } from './queries.js'

export function closeAlert(context, caller, reason) {
  return changeAlert(context, caller, async (tx, beacon) => {
    checkMayClose(beacon.roles, reason)
    await markClosed(tx.db, { ...caller, reason, now: tx.now() })
  })
}
