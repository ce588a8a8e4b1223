import { ALERT_TYPES } from './alerts.js'
import { Refusal } from './Refusal.js'

export const CHANNELS = ['email', 'sms', 'push']

/** One `{ alertType, email, sms, push }` for each alert type. What was never saved is on. */
export function withDefaultPrefs(savedPrefs) {
  const defaults = ALERT_TYPES.map(alertType => ({ alertType, email: true, sms: true, push: true }))
  return changePrefs(defaults, savedPrefs)
}

export function changePrefs(prefs, changes) {
  return prefs.map(pref => ({
    ...pref,
    ...changes.find(({ alertType }) => alertType === pref.alertType)
  }))
}

export function enabledChannels(prefs, alertType) {
  const pref = prefs.find(each => each.alertType === alertType)
  return CHANNELS.filter(channel => pref[channel])
}

/** `works` tells, for each channel, whether it can reach this person at all. */
export function willBeAlerted({ prefs, works }, alertType) {
  return enabledChannels(prefs, alertType).some(channel => works[channel])
}

/** How many people ashore a press would reach. */
export function countAlertedReferents(referents, wearer) {
  const ashore = referents.filter(referent => referent.userId !== wearer?.id)
  return ashore.filter(referent => willBeAlerted(referent, 'manual')).length
}

export function checkHasChannels(roles) {
  if (!roles.includes('referent')) {
    throw new Refusal(403, 'Only a referent has notification channels')
  }
}
