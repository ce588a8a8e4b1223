import { Refusal } from './Refusal.js'
import { isOwnerOrWearer } from './roles.js'

export const ALERT_TYPES = ['manual', 'zone', 'immobility']
export const CLOSE_REASONS = ['rescued', 'falseAlarm', 'other']

export function isOpen(alert) {
  return alert.state !== 'closed'
}

export function beaconState({ poweredOn, openAlerts }) {
  if (openAlerts.length > 0) return 'alert'
  return poweredOn ? 'on' : 'off'
}

/** The open alert, if any, that keeps a new one of this type from opening. */
export function blockingAlert({ type, openAlerts }) {
  const ofSameType = openAlerts.find(alert => alert.type === type)
  if (type !== 'manual') return ofSameType
  return ofSameType ?? openAlerts.find(alert => alert.state === 'active')
}

export function closeReasonsFor(roles) {
  return isOwnerOrWearer(roles) ? CLOSE_REASONS : ['rescued']
}

export function checkMayAcknowledge(roles) {
  if (!roles.includes('referent')) {
    throw new Refusal(403, 'Only a referent can acknowledge an alert')
  }
}

export function checkMayClose(roles, reason) {
  if (!closeReasonsFor(roles).includes(reason)) {
    throw new Refusal(403, 'A referent can only close an alert as rescued')
  }
}

/** A phone's clock can be wrong, so its time for a handoff is kept between the alert's start and now. */
export function boundHandoffTime({ handoffAt, startedAt, now }) {
  return new Date(Math.min(Math.max(handoffAt, startedAt), now))
}
