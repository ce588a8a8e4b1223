import { DAY_MS, MINUTE_MS, WEEK_MS } from './time.js'

const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS
const OLDEST_PLAUSIBLE_MS = 30 * DAY_MS
const GPS_ROLLOVER_MS = 1024 * WEEK_MS

/** A time stated by a beacon, corrected for a GPS week rollover. Null when it is implausible. */
export function plausibleTime({ time, now }) {
  const afterRollover = new Date(time.getTime() + GPS_ROLLOVER_MS)
  return [time, afterRollover].find(candidate => isPlausible(candidate, now)) ?? null
}

/** What a beacon recorded before its track was erased belongs to the previous wearer. */
export function predatesErasure({ time, erasedAt }) {
  return erasedAt !== null && erasedAt - time > CLOCK_TOLERANCE_MS
}

function isPlausible(time, now) {
  return time - now <= CLOCK_TOLERANCE_MS && now - time <= OLDEST_PLAUSIBLE_MS
}
