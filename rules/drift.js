import { distanceM, headingDeg } from './geo.js'
import { HOUR_MS, MINUTE_MS } from './time.js'

const NAUTICAL_MILE_M = 1852
const LONGEST_SPAN_MS = 45 * MINUTE_MS

// Anything faster is a jump of the GPS.
const FASTEST_KNOTS = 50

/** Speed and heading between the two newest fixes, or null when they would mislead a rescuer. */
export function measureDrift({ fixes, startedAt }) {
  // Earlier fixes show sailing, not drift.
  const [from, to] = fixes.filter(fix => fix.fixAt >= startedAt).slice(-2)
  if (!to) return null

  const spanMs = to.fixAt - from.fixAt
  const metres = distanceM(from, to)
  if (spanMs > LONGEST_SPAN_MS || metres <= from.accuracyM + to.accuracyM) return null

  const knots = metres / NAUTICAL_MILE_M / (spanMs / HOUR_MS)
  return knots > FASTEST_KNOTS ? null : { knots, headingDeg: headingDeg(from, to), spanMs }
}
