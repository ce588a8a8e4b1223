import { distanceM } from './geo.js'
import { Refusal } from './Refusal.js'

export const GPS_INTERVALS_MIN = [5, 10, 15, 20]
export const SHARE_MODES = ['always', 'alertOnly']
export const MIN_ZONE_RADIUS_M = 100
export const MAX_ZONE_RADIUS_M = 20000

export const DEFAULT_SETTINGS = {
  gpsIntervalMin: 10,
  immobilityEnabled: false,
  shareMode: 'alertOnly',
  zoneEnabled: false,
  zoneLat: null,
  zoneLon: null,
  zoneRadiusM: 1000
}

/** The control zone as `{ lat, lon, radiusM }`, or null when it is off. */
export function enabledZone(settings) {
  if (!settings.zoneEnabled) return null
  return { lat: settings.zoneLat, lon: settings.zoneLon, radiusM: settings.zoneRadiusM }
}

export function isOutsideZone(zone, position) {
  return distanceM(zone, position) > zone.radiusM
}

/** The settings after a change by someone with `roles`. Fields that are left out stay as they are. */
export function changeSettings({ settings, roles }, changes) {
  if ('shareMode' in changes && !roles.includes('wearer')) {
    throw new Refusal(403, 'Only the wearer can change position sharing')
  }

  const changed = { ...settings, ...changes }
  if (changed.zoneEnabled && changed.zoneLat === null) {
    throw new Refusal(400, 'The control zone needs a centre')
  }
  return changed
}
