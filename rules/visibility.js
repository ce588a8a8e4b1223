import { beaconState } from './alerts.js'
import { Refusal } from './Refusal.js'
import { isOwnerOrWearer } from './roles.js'
import { DAY_MS } from './time.js'

// Each function takes a beacon whose `roles` are those of the person looking at it.

/** The beacon as the API shows it, without what this person may not see. */
export function beaconAsSeen(beacon) {
  const positionVisible = seesAtAllTimes(beacon) || beacon.openAlerts.length > 0
  const lastFix = positionVisible ? beacon.lastFix : null
  return {
    ...beacon,
    state: beaconState(beacon),
    wearerId: beacon.wearer?.id ?? null,
    positionVisible,
    lastFix,
    lastFixId: lastFix?.id ?? null,
    lastFixAt: beacon.lastFix?.fixAt ?? null
  }
}

export function checkPositionVisible(beacon) {
  if (!beacon.positionVisible) {
    throw new Refusal(403, 'The wearer shares position only during alerts')
  }
}

export function isFixVisible(beacon, fix) {
  if (seesAtAllTimes(beacon) || fix.id === beacon.lastFixId) return true
  return beacon.openAlerts.some(alert => alert.startedAt - fix.fixAt <= DAY_MS)
}

function seesAtAllTimes({ roles, settings }) {
  return isOwnerOrWearer(roles) || settings.shareMode === 'always'
}
