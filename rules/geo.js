const EARTH_RADIUS_M = 6371000

export const METRES_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180

export function toRadians(degrees) {
  return (degrees * Math.PI) / 180
}

/** The haversine distance between two `{ lat, lon }` points. */
export function distanceM(from, to) {
  const latTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2
  const lonTerm = Math.sin(toRadians(to.lon - from.lon) / 2) ** 2
  const haversine = latTerm + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * lonTerm
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)))
}

/** A point a short way from another. The earth counts as flat over that distance. */
export function offsetPoint({ lat, lon }, { northM = 0, eastM = 0 }) {
  return {
    lat: lat + northM / METRES_PER_DEGREE,
    lon: lon + eastM / (METRES_PER_DEGREE * Math.cos(toRadians(lat)))
  }
}

/** The compass direction from one point to another, in whole degrees from 0 to 359. */
export function headingDeg(from, to) {
  const fromLat = toRadians(from.lat)
  const toLat = toRadians(to.lat)
  const lonDelta = toRadians(to.lon - from.lon)
  const east = Math.sin(lonDelta) * Math.cos(toLat)
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta)
  return (Math.round((Math.atan2(east, north) * 180) / Math.PI) + 360) % 360
}
