export const GPS_INTERVALS_MIN = [5, 10, 15, 20]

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
