import { exampleReport } from './examples.js'

/** A beacon in a test's hands. `deliver(report, transport)` gets a report to the server. */
export function createTestBeacon({ beacon, owner, clock, deliver }) {
  let sequence = 0
  let alarmNumber = 0

  function report({ transport = 'data', ...details } = {}) {
    sequence += 1
    return deliver(exampleReport({ sequence, ...details }), transport)
  }

  async function seenBy(account) {
    const { body } = await account.get('/beacons')
    return body.find(({ id }) => id === beacon.id)
  }

  /** Resolves with the open alert of that type, if there is one. */
  async function raiseAlarm(type, details) {
    alarmNumber += 1
    await report({ alarm: { type, number: alarmNumber, at: new Date(clock.now()) }, ...details })
    const { openAlerts } = await seenBy(owner)
    return openAlerts.find(alert => alert.type === type)
  }

  return {
    ...beacon,
    path: `/beacons/${beacon.id}`,
    report,
    seenBy,
    press: details => raiseAlarm('manual', details),
    lieStill: details => raiseAlarm('immobility', details)
  }
}
