import xmlbuilder from 'xmlbuilder'

import { formatPosition } from '../../rules/coordinates.js'
import { isStale } from '../../rules/staleness.js'

// CAP 1.2. Its schema fixes the order of the elements, so the order of the keys here matters.

const NAMESPACE = 'urn:oasis:names:tc:emergency:cap:1.2'
const SENDER = 'Vigie'

const EVENTS = {
  manual: 'Manual alert: the wearer pressed the bracelet',
  zone: 'Control zone alert: the wearer left the agreed area',
  immobility: 'Immobility alert: the bracelet stopped moving'
}

const CLOSE_REASONS = { rescued: 'rescued', falseAlarm: 'false alarm', other: 'other reason' }

export function writeAlertFile(file) {
  const alert = {
    '@xmlns': NAMESPACE,
    identifier: file.id,
    sender: SENDER,
    sent: capTime(file.sentAt),
    status: 'Actual',
    msgType: file.type,
    scope: 'Private',
    addresses: file.centre,
    note: file.closedAlert && describeClosing(file.closedAlert),
    references: listReferences(file.earlierMessages),
    incidents: file.alerts.map(({ id }) => id).join(' '),
    info: describeCase(file)
  }

  const options = { encoding: 'UTF-8', invalidCharReplacement: '\uFFFD' }
  return xmlbuilder.create({ alert }, options).end({ pretty: true })
}

function describeCase(file) {
  const { subject, alerts, callers, fixes, closedAlert } = file
  const lastFix = fixes.at(-1)
  const mainAlert = closedAlert ?? mostSerious(alerts)
  const wearerName = subject.wearerName ?? 'wearer unknown'

  return {
    language: 'en-GB',
    category: 'Rescue',
    event: EVENTS[mainAlert.type],
    urgency: closedAlert ? 'Past' : 'Immediate',
    severity: 'Severe',
    certainty: mainAlert.type === 'manual' ? 'Observed' : 'Possible',
    onset: capTime(alerts[0].startedAt),
    headline: `Person at sea: ${wearerName}`,
    description: describePosition(file),
    contact: callers.map(describePerson).join('; '),
    parameter: listParameters(file),
    area: lastFix && {
      areaDesc: formatPosition(lastFix).join(' '),
      circle: `${capPoint(lastFix)} ${lastFix.accuracyM / 1000}`
    }
  }
}

function mostSerious(alerts) {
  const openAlerts = alerts.filter(alert => alert.state !== 'closed')
  return openAlerts.find(alert => alert.type === 'manual') ?? openAlerts.at(-1)
}

function describePosition({ fixes, subject, sentAt }) {
  if (fixes.length === 0) return 'Position unknown: the beacon has sent none.'

  const { fixAt } = fixes.at(-1)
  return isStale({ fixAt, intervalMin: subject.reportedIntervalMin, now: sentAt })
    ? `No recent position. The last known one dates from ${capTime(fixAt)}.`
    : `Last position taken at ${capTime(fixAt)}.`
}

function listParameters({ subject, alerts, fixes, closedAlert }) {
  const owner = { displayName: subject.ownerName, phoneE164: subject.ownerPhone }
  const parameters = [
    ['wearerName', subject.wearerName ?? 'wearer unknown'],
    ['wearerPhone', subject.wearerPhone],
    ['owner', subject.wearerName ? null : describePerson(owner)],
    ['gearNote', subject.gearNote],
    ['beacon', subject.serial],
    ['batteryPct', subject.batteryPct],
    ['closeReason', closedAlert?.closeReason ?? null],
    ...alerts.map(({ type, startedAt, state }) => [
      'alert',
      `${type} ${capTime(startedAt)} ${state}`
    ]),
    ...fixes.map(fix => ['fix', `${capTime(fix.fixAt)} ${capPoint(fix)} ${fix.accuracyM} m`])
  ]
  return parameters
    .filter(([, value]) => value !== null)
    .map(([valueName, value]) => ({ valueName, value }))
}

function describePerson({ displayName, phoneE164 }) {
  return `${displayName ?? 'name unknown'}, ${phoneE164 ?? 'number unknown'}`
}

function describeClosing({ closeReason, closedByName }) {
  return `Closed by ${closedByName ?? 'name unknown'}: ${CLOSE_REASONS[closeReason]}.`
}

// The message that opened the case, and the one that this one supersedes.
function listReferences(earlierMessages) {
  if (earlierMessages.length === 0) return undefined
  const referenced = new Set([earlierMessages[0], earlierMessages.at(-1)])
  return [...referenced].map(({ id, sentAt }) => `${SENDER},${id},${capTime(sentAt)}`).join(' ')
}

// CAP allows neither milliseconds nor a Z.
function capTime(time) {
  return time.toISOString().replace(/\.\d+Z$/, '-00:00')
}

function capPoint({ lat, lon }) {
  return `${lat.toFixed(6)},${lon.toFixed(6)}`
}
