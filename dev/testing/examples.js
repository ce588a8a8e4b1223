import { offsetPoint } from '../../rules/geo.js'

/** A time of day, in UTC, on the day when every test takes place. */
export function at(time) {
  return new Date(`2027-01-07T${time}Z`)
}

export const NOON = at('12:00')

export const ZONE_CENTRE = { lat: 47.5, lon: -3 }
export const ZONE_OF_500_M = { zoneEnabled: true, zoneLat: 47.5, zoneLon: -3, zoneRadiusM: 500 }

export function northOfCentre(metres) {
  return offsetPoint(ZONE_CENTRE, { northM: metres })
}

/** By default at 47° 31.284′ N, 003° 02.917′ W. */
export function fixAt(time, details) {
  const position = { lat: 47.5214, lon: -3.048617 }
  return { fixAt: at(time), ...position, accuracyM: 12, batteryPct: 62, moving: true, ...details }
}

/** For a fix on another day. */
export function fixDated(isoTime) {
  return fixAt('12:00', { fixAt: new Date(isoTime) })
}

export function exampleReport(details) {
  const status = { on: true, batteryPct: 62, settingsVersion: 0, gpsIntervalMin: 10 }
  return { sequence: 1, ...status, alarm: null, fixes: [], ...details }
}

let profileCount = 0

export function exampleProfile(details) {
  profileCount += 1
  return {
    displayName: 'Sam Le Goff',
    email: `person${profileCount}@example.org`,
    phoneE164: `+${33639980000 + profileCount}`,
    gearNote: null,
    ...details
  }
}
