import { queueCaseMessage } from './outbox.js'
import {
  attachHandoff,
  attachOpenAlerts,
  insertCase,
  markCaseClosed,
  selectOpenCase
} from './queries.js'

// One person is one case at the rescue centre, whoever calls and for whichever alert.
// Each function here needs the beacon's lock.

/** Adds a handoff to the beacon's case, and opens the case if it is the first. */
export async function joinCase(tx, beaconId, { alertId, userId }) {
  const openCase = await selectOpenCase(tx.db, beaconId)
  const rescueCase = openCase ?? (await insertCase(tx.db, { beaconId, now: tx.now() }))
  await attachHandoff(tx.db, { caseId: rescueCase.id, alertId, userId })
  if (openCase) return

  await attachOpenAlerts(tx.db, rescueCase)
  await queueCaseMessage(tx, rescueCase, 'Alert')
}

/** Tells the centre of a new last fix or a further alert, if it has a case. */
export async function updateCase(tx, beaconId) {
  const rescueCase = await selectOpenCase(tx.db, beaconId)
  if (!rescueCase) return

  await attachOpenAlerts(tx.db, rescueCase)
  await queueCaseMessage(tx, rescueCase, 'Update')
}

/** For when the beacon's last open alert has closed. */
export async function cancelCase(tx, closedAlert) {
  const rescueCase = await markCaseClosed(tx.db, { beaconId: closedAlert.beaconId, now: tx.now() })
  if (rescueCase) await queueCaseMessage(tx, rescueCase, 'Cancel', closedAlert)
}
