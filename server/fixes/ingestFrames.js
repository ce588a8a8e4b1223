import { judgeReport } from '../../rules/reports.js'
import { raiseAlerts } from '../alerts/raiseAlerts.js'
import { queueCommandBySms } from '../beacons/commandBySms.js'
import { unsealBeaconKey } from '../beacons/secrets.js'
import { inTransaction } from '../db/database.js'
import { claimedBeaconNumber, decodeReport, encodeCommand } from './protocol/frames.js'
import { lockReportingBeacons, storeReports } from './queries.js'

/**
 * The one way in for beacons, by data or by SMS. Takes a list of `{ frame, transport }` and resolves
 * after the commit with the command that answers each, or null for one that is not valid.
 */
export function ingestFrames(context, arrivals) {
  return inTransaction(context, async tx => {
    const numbers = arrivals.map(({ frame }) => claimedBeaconNumber(frame))
    const beacons = await lockReportingBeacons(tx.db, numbers)
    const decoded = arrivals.map(arrival => decode(tx, beacons, arrival))

    const authentic = decoded.filter(Boolean)
    const fromLinkedBeacons = authentic.filter(({ beacon }) => beacon.isLinked)
    await actOnReports(tx, fromLinkedBeacons)
    for (const { beacon, report } of authentic.filter(needsAnswerBySms)) {
      await queueCommandBySms(tx, { beaconId: beacon.id, ackSequence: report.sequence })
    }

    return decoded.map(arrival => arrival && answerTo(arrival))
  })
}

function decode({ config }, beacons, { frame, transport }) {
  const number = claimedBeaconNumber(frame)
  const beacon = beacons.find(each => each.number === number)
  if (!beacon) return null

  const key = unsealBeaconKey(config, beacon.sealedKey)
  const report = decodeReport(key, frame)
  return report && { beacon, key, report, transport }
}

async function actOnReports(tx, arrivals) {
  const now = tx.now()
  const fixes = []
  const verdicts = []

  for (const { beacon, report, transport } of arrivals) {
    const beaconId = beacon.id
    const verdict = judgeReport({ status: beacon.status, settings: beacon.settings, report, now })
    for (const reason of verdict.dropReasons) tx.log.warn({ beaconId, reason }, 'Fix dropped')

    // The same beacon may come again further down the list.
    beacon.status = verdict.status
    fixes.push(...verdict.fixes.map(fix => ({ beaconId, transport, ...fix })))
    verdicts.push({ beaconId, verdict })
  }

  const beacons = arrivals.map(({ beacon }) => beacon)
  const stored = await storeReports(tx.db, { fixes, beacons, now })

  const idsInAlert = new Set(stored.filter(row => row.hasOpenAlert).map(row => row.id))
  for (const { beaconId, verdict } of verdicts) {
    if (verdict.alarm || verdict.firstFixOutsideZone) idsInAlert.add(beaconId)
    if (idsInAlert.has(beaconId)) await raiseAlerts(tx, beaconId, verdict)
  }
}

// An SMS has no reply of its own, so one is sent when the beacon is waiting for something.
function needsAnswerBySms({ beacon, report, transport }) {
  return transport === 'sms' && (report.alarm || report.settingsVersion < beacon.settings.version)
}

function answerTo({ beacon, key, report }) {
  const { version: settingsVersion, gpsIntervalMin, immobilityEnabled } = beacon.settings
  const command = {
    ackSequence: report.sequence,
    settingsVersion,
    gpsIntervalMin,
    immobilityEnabled
  }
  return encodeCommand({ number: beacon.number, key }, command)
}
