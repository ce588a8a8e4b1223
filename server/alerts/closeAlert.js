import { checkMayClose } from '../../rules/alerts.js'
import { tellOfClosing } from '../deliveries/tellReferents.js'
import { cancelCase } from '../rescue/cases.js'
import { changeAlert } from './changeAlert.js'
import { markClosed } from './queries.js'

export function closeAlert(context, caller, reason) {
  return changeAlert(context, caller, async (tx, beacon) => {
    checkMayClose(beacon.roles, reason)
    const closed = await markClosed(tx.db, { ...caller, reason, now: tx.now() })
    if (!closed) return

    await tellOfClosing(tx, closed)
    const wasLastOpen = beacon.openAlerts.length === 1
    if (wasLastOpen) await cancelCase(tx, closed)
  })
}
