import { judgeReport } from '../../rules/reports.js'
import { raiseAlerts } from '../alerts/raiseAlerts.js'
import { queueCommandBySms } from '../beacons/commandBySms.js'
import { unsealBeaconKey } from '../beacons/secrets.js'
import { inTransaction } from '../db/database.js'
import { claimedBeaconNumber, decodeReport, encodeCommand } from './protocol/frames.js'
import { lockReportingBeacon, storeReport } from './queries.js'

/**
 * The one way in for a beacon's frame, by data or by SMS. Resolves after the commit, with the
 * command that answers the frame, or with null when it is malformed, unauthentic or unknown.
 */
export async function ingestFrame(context, { frame, transport }) {
  const number = claimedBeaconNumber(frame)
  if (number === null) return null

  return inTransaction(context, async tx => {
    const beacon = await lockReportingBeacon(tx.db, number)
    if (!beacon) return null

    const key = unsealBeaconKey(tx.config, beacon.sealedKey)
    const report = decodeReport(key, frame)
    if (!report) return null

    if (beacon.isLinked) await actOnReport(tx, { beacon, report, transport })

    // An SMS has no reply of its own, so one is sent when the beacon is waiting for something.
    const { settings } = beacon
    if (transport === 'sms' && (report.alarm || report.settingsVersion < settings.version)) {
      await queueCommandBySms(tx, { beaconId: beacon.id, ackSequence: report.sequence })
    }

    const command = { ...settings, settingsVersion: settings.version, ackSequence: report.sequence }
    return encodeCommand({ number, key }, command)
  })
}

async function actOnReport(tx, { beacon, report, transport }) {
  const now = tx.now()
  const beaconId = beacon.id
  const verdict = judgeReport({ status: beacon.status, settings: beacon.settings, report, now })
  for (const reason of verdict.dropReasons) tx.log.warn({ beaconId, reason }, 'Fix dropped')

  const { hasOpenAlert } = await storeReport(tx.db, { ...verdict, beaconId, transport, now })
  if (hasOpenAlert || verdict.alarm || verdict.firstFixOutsideZone) {
    await raiseAlerts(tx, beaconId, verdict)
  }
}
