import { randomUUID } from 'node:crypto'

import { blockingAlert, isOpen } from '../../rules/alerts.js'
import { countAlertedReferents, withDefaultPrefs } from '../../rules/channels.js'
import { byFixTime } from '../../rules/fixes.js'
import { Refusal } from '../../rules/Refusal.js'
import { judgeReport } from '../../rules/reports.js'
import { DEFAULT_SETTINGS } from '../../rules/settings.js'
import { beaconAsSeen } from '../../rules/visibility.js'

// The fake server's data. A beacon's record holds its own members, fixes and alerts.

export function newUser(profile) {
  const blank = {
    displayName: null,
    email: null,
    pendingEmail: null,
    phoneE164: null,
    gearNote: null,
    photoUrl: null
  }
  return { id: randomUUID(), ...blank, language: 'en', timeZone: 'Europe/Paris', ...profile }
}

export function newBeacon({ serial, name, settings, subscriptionEndsAt = '2028-01-07' }) {
  return {
    id: randomUUID(),
    serial,
    code: '7KQ4-M2XP-9HTD',
    name,
    subscriptionEndsAt,
    settings: { ...DEFAULT_SETTINGS, version: 0, updatedBy: null, ...settings },
    status: {
      erasedAt: null,
      lastSequence: null,
      poweredOn: false,
      batteryPct: null,
      reportedIntervalMin: DEFAULT_SETTINGS.gpsIntervalMin,
      appliedVersion: 0,
      lastFixAt: null
    },
    members: [],
    fixes: [],
    alarmNumbers: [],
    alerts: [],
    handoffs: []
  }
}

export function addMember(beacon, { user, role, status = 'active', now }) {
  const member = {
    id: randomUUID(),
    user,
    role,
    status,
    invitedAt: now,
    prefs: withDefaultPrefs([])
  }
  beacon.members.push(member)
  return member
}

export function holderOf(beacon, role) {
  const member = beacon.members.find(each => each.role === role && each.status === 'active')
  return member?.user ?? null
}

export function referentsOf(beacon) {
  return beacon.members.filter(({ role, status }) => role === 'referent' && status === 'active')
}

export function rolesOf(beacon, user) {
  const members = beacon.members.filter(each => each.user === user && each.status === 'active')
  return members.map(member => member.role)
}

export function beaconsOf(records, user) {
  return records.beacons.filter(beacon => rolesOf(beacon, user).length > 0)
}

export function findBeacon(records, request) {
  const beacon = beaconsOf(records, request.user).find(({ id }) => id === request.params.beaconId)
  if (!beacon) throw new Refusal(404, 'Beacon not found')
  return beacon
}

export function viewOfBeacon(beacon, user) {
  const { id, serial, name, subscriptionEndsAt, settings } = beacon
  const { poweredOn, batteryPct, reportedIntervalMin, appliedVersion } = beacon.status
  const syncState = appliedVersion === settings.version ? 'applied' : 'pending'
  const works = { email: true, sms: true, push: false }
  const referents = referentsOf(beacon).map(({ user, prefs }) => ({
    userId: user.id,
    prefs,
    works
  }))
  return beaconAsSeen({
    id,
    serial,
    name,
    subscriptionEndsAt,
    poweredOn,
    batteryPct,
    reportedIntervalMin,
    firmware: '1.4.2',
    ownerId: holderOf(beacon, 'owner').id,
    wearer: holderOf(beacon, 'wearer'),
    alertedReferentCount: countAlertedReferents(referents, holderOf(beacon, 'wearer')),
    roles: rolesOf(beacon, user),
    settings: { ...settings, beaconId: id, syncState },
    openAlerts: beacon.alerts.filter(isOpen),
    lastFix: beacon.fixes.at(-1) ?? null
  })
}

export function takeReport(beacon, { report, transport, now }) {
  const verdict = judgeReport({ status: beacon.status, settings: beacon.settings, report, now })
  const { alarm, firstFixOutsideZone } = verdict
  beacon.status = verdict.status

  for (const fix of verdict.fixes.filter(({ fixAt }) => !fixTakenAt(beacon, fixAt))) {
    beacon.fixes.push({ ...fix, id: randomUUID(), beaconId: beacon.id, transport, receivedAt: now })
  }
  beacon.fixes.sort(byFixTime)

  if (alarm && !beacon.alarmNumbers.includes(alarm.number)) {
    beacon.alarmNumbers.push(alarm.number)
    openAlert(beacon, { type: alarm.type, startedAt: alarm.at, startFix: beacon.fixes.at(-1) })
  }
  if (firstFixOutsideZone) {
    const startFix = fixTakenAt(beacon, firstFixOutsideZone.fixAt)
    openAlert(beacon, { type: 'zone', startedAt: startFix.fixAt, startFix })
  }
}

function fixTakenAt(beacon, time) {
  return beacon.fixes.find(fix => fix.fixAt.getTime() === time.getTime())
}

function openAlert(beacon, { type, startedAt, startFix }) {
  if (blockingAlert({ type, openAlerts: beacon.alerts.filter(isOpen) })) return
  beacon.alerts.push({
    id: randomUUID(),
    beaconId: beacon.id,
    type,
    state: 'active',
    startedAt,
    startFixId: startFix?.id ?? null,
    acknowledgedAt: null,
    acknowledgedBy: null,
    acknowledgedByName: null,
    closedAt: null,
    closedBy: null,
    closedByName: null,
    closeReason: null,
    rescueHandoffAt: null
  })
}
