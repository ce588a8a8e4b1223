import { plausibleTime, predatesErasure } from './beaconTime.js'
import { screenFixes } from './fixes.js'
import { enabledZone, GPS_INTERVALS_MIN, isOutsideZone } from './settings.js'

/**
 * Decides what a report means for a beacon, however late it comes and however often.
 * Returns the fixes to store, the beacon's next status, and what calls for an alert.
 */
export function judgeReport({ status, settings, report, now }) {
  const { erasedAt } = status
  const { kept, dropReasons } = screenFixes({ fixes: report.fixes, erasedAt, now })
  const newerFixes = kept.filter(fix => status.lastFixAt === null || fix.fixAt > status.lastFixAt)
  const confirmsSettings = kept.length > 0 && report.settingsVersion === settings.version

  return {
    fixes: kept,
    dropReasons,
    hasNewLastFix: newerFixes.length > 0,
    firstFixOutsideZone: firstFixOutside(enabledZone(settings), newerFixes),
    alarm: judgeAlarm({ alarm: report.alarm, erasedAt, now }),
    status: {
      ...status,
      ...readings(status, report),
      lastFixAt: newerFixes.at(-1)?.fixAt ?? status.lastFixAt,
      appliedVersion: confirmsSettings ? settings.version : status.appliedVersion
    }
  }
}

function readings(status, report) {
  const isNewest = status.lastSequence === null || report.sequence > status.lastSequence
  if (!isNewest) return {}

  const isKnownInterval = GPS_INTERVALS_MIN.includes(report.gpsIntervalMin)
  return {
    lastSequence: report.sequence,
    poweredOn: report.on,
    batteryPct: report.batteryPct,
    reportedIntervalMin: isKnownInterval ? report.gpsIntervalMin : status.reportedIntervalMin
  }
}

function firstFixOutside(zone, fixes) {
  if (!zone) return null
  return fixes.find(fix => isOutsideZone(zone, fix)) ?? null
}

function judgeAlarm({ alarm, erasedAt, now }) {
  if (!alarm) return null
  const at = plausibleTime({ time: alarm.at, now }) ?? now
  return predatesErasure({ time: at, erasedAt }) ? null : { ...alarm, at }
}
