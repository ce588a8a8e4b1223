import { selectAlertCallers, selectCaseMessages } from './queries.js'

/** How far the alert file has got, and who asked for it to be sent. */
export async function readHandoff({ db }, alert) {
  const callers = await selectAlertCallers(db, alert)
  const [alertFile, ...followUps] = await selectCaseMessages(db, alert.caseId)

  return {
    status: statusOf({ alertFile, callers }),
    deliveredAt: alertFile?.acceptedAt ?? null,
    hasUnsentUpdate: followUps.some(message => message.acceptedAt === null),
    callers
  }
}

function statusOf({ alertFile, callers }) {
  if (alertFile) return alertFile.acceptedAt ? 'delivered' : 'received'
  return callers.length > 0 ? 'notForwarded' : 'none'
}
