import { randomUUID } from 'node:crypto'

import { selectOpenAlerts } from '../alerts/queries.js'
import { signalAlert } from '../alerts/signalAlert.js'
import { lockBeacon } from '../beacons/queries.js'
import { inTransaction } from '../db/database.js'
import { selectRecentFixes } from '../fixes/queries.js'
import { writeAlertFile } from './alertFile.js'
import {
  insertMessage,
  markMessageAccepted,
  selectCaseAlerts,
  selectCaseCallers,
  selectCaseMessages,
  selectCaseSubject,
  selectOldestUnaccepted
} from './queries.js'

// Only a case's oldest unaccepted message has a job, so that none can overtake another.

/** Stores the alert file as it is now. Every attempt then sends these same bytes. */
export async function queueCaseMessage(tx, { id: caseId, beaconId }, type, closedAlert) {
  const { db } = tx
  const message = { id: randomUUID(), sentAt: tx.now() }
  const xml = writeAlertFile({
    ...message,
    type,
    closedAlert,
    centre: new URL(tx.config.RESCUE_CENTRE_URL).origin,
    earlierMessages: await selectCaseMessages(db, caseId),
    subject: await selectCaseSubject(db, beaconId),
    alerts: await selectCaseAlerts(db, caseId),
    callers: await selectCaseCallers(db, caseId),
    fixes: await selectRecentFixes(db, { beaconId })
  })

  const isFirstInLine = !(await selectOldestUnaccepted(db, caseId))
  await insertMessage(db, { ...message, caseId, xml })
  if (isFirstInLine) await queueJob(tx, { beaconId, caseId, messageId: message.id })
}

/** Whatever the centre answers but a 2xx, the job fails and so is tried again. */
export async function sendCaseMessage(context, { beaconId, caseId, messageId }) {
  const message = await selectOldestUnaccepted(context.db, caseId)
  if (message?.id !== messageId) return

  await context.gateways.rescueCentre.send(message.xml)

  await inTransaction(context, async tx => {
    await lockBeacon(tx.db, beaconId)
    const isFirstAcceptance = await markMessageAccepted(tx.db, { messageId, now: tx.now() })
    const next = await selectOldestUnaccepted(tx.db, caseId)
    if (isFirstAcceptance && next) await queueJob(tx, { beaconId, caseId, messageId: next.id })

    for (const alert of await selectOpenAlerts(tx.db, [beaconId])) await signalAlert(tx, alert)
  })
}

function queueJob(tx, data) {
  return tx.jobs.add(tx.db, [{ queue: 'rescue', data }])
}
