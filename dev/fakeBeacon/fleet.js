import { distanceM } from '../../rules/geo.js'
import { SECOND_MS } from '../../rules/time.js'
import { BOXED_BEACON, SAMPLE_BEACONS } from '../samples/beacons.js'
import { generateOuting, shiftToEndAt } from './outings.js'
import { backdateArrivals, deleteFixes, updateZone } from './queries.js'
import { putOnWrist } from './wrist.js'

const ZONE_MARGIN_M = 600

/** A fake beacon for each sample, which sends its outing and then reports at its interval. */
export async function launchFleet({ server, outside, replayedOuting }) {
  const [first, ...others] = SAMPLE_BEACONS
  const fleet = await Promise.all([
    sendOnOuting(server, first, replayedOuting),
    ...others.map(sample => sendOnOuting(server, sample)),
    putOnWrist(server, BOXED_BEACON)
  ])

  outside.sms.on('message', ({ to, text }) => {
    fleet.find(wrist => wrist.simNumber === to)?.beacon.receiveSms(text)
  })

  const timer = setInterval(() => fleet.forEach(wrist => wrist.reportIfDue()), SECOND_MS)
  return { fleet, stop: () => clearInterval(timer) }
}

async function sendOnOuting(server, sample, replayedOuting) {
  const { db } = server.context
  const { endedMsAgo = 0, ...plan } = sample.outing
  const course =
    replayedOuting ?? generateOuting({ ...plan, intervalMin: sample.settings.gpsIntervalMin })
  const outing = shiftToEndAt(course, Date.now() - endedMsAgo)

  // The last run's outing would zigzag through this one, and its zone would raise an alert at once.
  await deleteFixes(db, sample.number)
  await updateZone(db, sample.number, zoneAround(outing))

  const wrist = await putOnWrist(server, { ...sample, position: outing.at(-1) })
  await wrist.beacon.sendFixes(outing)
  await backdateArrivals(db, sample.number)
  if (endedMsAgo > 0) await wrist.beacon.switchOff()
  return wrist
}

function zoneAround(outing) {
  const centre = outing[Math.floor(outing.length / 2)]
  const farthestM = Math.max(...outing.map(point => distanceM(centre, point)))
  return { ...centre, radiusM: Math.round((farthestM + ZONE_MARGIN_M) / 100) * 100 }
}
