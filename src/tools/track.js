import { offsetPoint } from '../../rules/geo'
import { GPS_INTERVALS_MIN } from '../../rules/settings'
import { MINUTE_MS } from '../../rules/time'

const LONGEST_SILENCE_MS = 2 * Math.max(...GPS_INTERVALS_MIN) * MINUTE_MS
const SMALLEST_VIEW_RADIUS_M = 100
const FRAME_MARGIN = 1.25

/** Cuts a track into solid lines, and gaps where the beacon was silent and the way is unknown. */
export function trackLines(fixes) {
  const lines = []
  for (let index = 1; index < fixes.length; index += 1) {
    const from = fixes[index - 1]
    const to = fixes[index]
    const isGap = to.fixAt - from.fixAt > LONGEST_SILENCE_MS
    if (lines.at(-1)?.isGap === isGap) lines.at(-1).points.push(to)
    else lines.push({ key: `${from.fixAt}-${isGap}`, isGap, points: [from, to] })
  }
  return lines
}

/** The part of the map that holds all the places. Each is a `{ lat, lon }`, maybe with a `radiusM`. */
export function frameAround(places) {
  const corners = places.flatMap(place => {
    const radiusM = place.radiusM ?? SMALLEST_VIEW_RADIUS_M
    return [
      offsetPoint(place, { northM: radiusM, eastM: radiusM }),
      offsetPoint(place, { northM: -radiusM, eastM: -radiusM })
    ]
  })
  const lat = extentOf(corners.map(corner => corner.lat))
  const lon = extentOf(corners.map(corner => corner.lon))
  return { lat: lat.middle, lon: lon.middle, latSpan: lat.span, lonSpan: lon.span }
}

function extentOf(angles) {
  const lowest = Math.min(...angles)
  const highest = Math.max(...angles)
  return { middle: (lowest + highest) / 2, span: (highest - lowest) * FRAME_MARGIN }
}
