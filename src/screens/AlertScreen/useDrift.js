import { measureDrift } from '../../../rules/drift'
import { useIsStale } from '../hooks/useIsStale'

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw']

/** How the wearer is moving now. Null unless it is measured up to the position on screen. */
export function useDrift({ lastFixes = [], startedAt }, beacon) {
  const isStale = useIsStale(beacon)
  const isCurrent = !isStale && lastFixes.at(-1)?.fixAt === beacon.lastFixAt
  const drift = isCurrent && measureDrift({ fixes: lastFixes, startedAt })
  if (!drift) return null

  return {
    ...drift,
    knots: Number(drift.knots.toFixed(1)),
    heading: String(drift.headingDeg).padStart(3, '0'),
    compassPoint: COMPASS_POINTS[Math.round(drift.headingDeg / 45) % COMPASS_POINTS.length]
  }
}
