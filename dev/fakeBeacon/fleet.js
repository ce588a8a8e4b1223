import { distanceM, offsetPoint } from '../../rules/geo.js'
import { MINUTE_MS, SECOND_MS } from '../../rules/time.js'
import { BOXED_BEACON, SAMPLE_BEACONS } from '../samples/beacons.js'
import { factoryBeacon } from '../seeding.js'
import { createFakeBeacon } from './fakeBeacon.js'
import { generateOuting, nextTack, shiftToEndAt } from './outings.js'

const LIVE_LEG_M = 40
const ZONE_MARGIN_M = 600
const BEYOND_ZONE_M = 300

/** A fake beacon for each sample, which sends its outing and then reports at its interval. */
export async function launchFleet({ server, outside, replayedOuting }) {
  const fleet = []

  for (const [index, sample] of SAMPLE_BEACONS.entries()) {
    const { endedMsAgo = 0 } = sample.outing
    const generated = generateOuting({
      ...sample.outing,
      intervalMin: sample.settings.gpsIntervalMin
    })
    const course = index === 0 && replayedOuting ? replayedOuting : generated
    const outing = shiftToEndAt(course, Date.now() - endedMsAgo)

    await prepareForOuting(server.context.db, sample.number, outing)
    const wrist = await putOnWrist(server, { ...sample, position: outing.at(-1) })
    await wrist.beacon.sendFixes(outing)
    if (endedMsAgo > 0) await wrist.beacon.switchOff()
    fleet.push(wrist)
  }
  fleet.push(await putOnWrist(server, BOXED_BEACON))

  outside.sms.on('message', ({ to, text }) => {
    fleet.find(wrist => wrist.simNumber === to)?.beacon.receiveSms(text)
  })

  const timer = setInterval(() => fleet.forEach(wrist => wrist.reportIfDue()), SECOND_MS)
  return { fleet, stop: () => clearInterval(timer) }
}

async function putOnWrist(server, { number, name, batteryPct, position: start }) {
  const memory = await recallMemory(server.context.db, number)
  const identity = factoryBeacon(number)
  const beacon = createFakeBeacon({
    identity,
    memory: { ...memory, batteryPct },
    serverUrl: server.url
  })
  let position = start
  let leg = 0
  let reportedAt = Date.now()

  function sailOn() {
    leg += 1
    position = nextTack(position, { leg, legM: LIVE_LEG_M })
    reportedAt = Date.now()
    return beacon.sendFixes([position])
  }

  function reportIfDue() {
    const isDue = Date.now() - reportedAt >= beacon.status.gpsIntervalMin * MINUTE_MS
    if (beacon.status.on && isDue) sailOn()
  }

  async function leaveZone() {
    const zone = await findZone(server.context.db, number)
    if (zone) position = offsetPoint(zone, { eastM: zone.radiusM + BEYOND_ZONE_M })
    await sailOn()
  }

  function comeBack() {
    position = start
    return sailOn()
  }

  return { ...identity, name, beacon, sailOn, leaveZone, comeBack, reportIfDue }
}

function findZone(db, number) {
  return db.row(
    `SELECT zone_lat AS lat, zone_lon AS lon, zone_radius_m AS "radiusM"
     FROM beacons
     JOIN beacon_settings ON beacon_id = id
     WHERE number = $1 AND zone_enabled`,
    [number]
  )
}

// A real beacon keeps these through a power-off. The fake one reads them back from the server.
function recallMemory(db, number) {
  return db.row(
    `SELECT coalesce(last_sequence, 0) AS sequence, version AS "settingsVersion",
            gps_interval_min AS "gpsIntervalMin", immobility_enabled AS "immobilityEnabled"
     FROM beacons
     JOIN beacon_settings ON beacon_id = id
     WHERE number = $1`,
    [number]
  )
}

// The last run's outing would zigzag through this one, and its zone would raise an alert at once.
async function prepareForOuting(db, number, outing) {
  const { id } = await db.row(
    'UPDATE beacons SET last_fix_at = NULL WHERE number = $1 RETURNING id',
    [number]
  )
  await db.rows('DELETE FROM fixes WHERE beacon_id = $1', [id])

  const centre = outing[Math.floor(outing.length / 2)]
  const farthestM = Math.max(...outing.map(point => distanceM(centre, point)))
  const radiusM = Math.round((farthestM + ZONE_MARGIN_M) / 100) * 100
  await db.rows(
    `UPDATE beacon_settings
     SET zone_enabled = $4 <= 20000, zone_lat = $2, zone_lon = $3, zone_radius_m = least($4, 20000)
     WHERE beacon_id = $1`,
    [id, centre.lat, centre.lon, radiusM]
  )
}
