import { distanceM, headingDeg } from './geo.js'
import { HOUR_MS, MINUTE_MS } from './time.js'

const NAUTICAL_MILE_M = 1852
const LONGEST_SPAN_MS = 45 * MINUTE_MS

/** Speed and heading between the two newest fixes, or null when they would mislead a rescuer. */
export function measureDrift({ fixes, startedAt }) {
  // Earlier fixes show sailing, not drift.
  const [from, to] = fixes.filter(fix => fix.fixAt >= startedAt).slice(-2)
  if (!to) return null

  const spanMs = to.fixAt - from.fixAt
  const metres = distanceM(from, to)
  if (spanMs > LONGEST_SPAN_MS || metres <= from.accuracyM + to.accuracyM) return null

  return {
    knots: metres / NAUTICAL_MILE_M / (spanMs / HOUR_MS),
    headingDeg: headingDeg(from, to),
    spanMs
  }
}
