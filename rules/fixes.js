import { plausibleTime, predatesErasure } from './beaconTime.js'

/** Sorts a report's fixes into those to keep, oldest first, and a reason for each one dropped. */
export function screenFixes({ fixes, erasedAt, now }) {
  const kept = []
  const dropReasons = []
  for (const reported of fixes) {
    const fix = { ...reported, fixAt: plausibleTime({ time: reported.fixAt, now }) }
    const reason = dropReason({ fix, kept, erasedAt })
    if (reason) dropReasons.push(reason)
    else kept.push(fix)
  }
  return { kept: kept.sort(byFixTime), dropReasons }
}

export function byFixTime(first, second) {
  return first.fixAt - second.fixAt
}

function dropReason({ fix, kept, erasedAt }) {
  if (fix.fixAt === null) return 'implausibleTime'
  if (Math.abs(fix.lat) > 90 || Math.abs(fix.lon) > 180) return 'outOfRange'
  if (fix.lat === 0 && fix.lon === 0) return 'noGpsLock'
  if (predatesErasure({ time: fix.fixAt, erasedAt })) return 'beforeErasure'
  if (kept.some(other => byFixTime(other, fix) === 0)) return 'repeatedInReport'
  return null
}
