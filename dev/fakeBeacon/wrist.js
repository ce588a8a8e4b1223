import { offsetPoint } from '../../rules/geo.js'
import { MINUTE_MS } from '../../rules/time.js'
import { factoryBeacon } from '../seeding.js'
import { createFakeBeacon } from './fakeBeacon.js'
import { nextTack } from './outings.js'
import { selectMemory, selectZone } from './queries.js'

const LIVE_LEG_M = 40
const BEYOND_ZONE_M = 300

/** A fake beacon and the person who carries it about. */
export async function putOnWrist(server, { number, name, batteryPct, position: start }) {
  const { db } = server.context
  const identity = factoryBeacon(number)
  const memory = { ...(await selectMemory(db, number)), batteryPct }
  const beacon = createFakeBeacon({ identity, memory, serverUrl: server.url })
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
    const zone = await selectZone(db, number)
    if (zone) position = offsetPoint(zone, { eastM: zone.radiusM + BEYOND_ZONE_M })
    await sailOn()
  }

  function comeBack() {
    position = start
    return sailOn()
  }

  return { ...identity, name, beacon, sailOn, leaveZone, comeBack, reportIfDue }
}
