import { useSelector } from 'react-redux'

import { ALERT_TYPES } from '../../../rules/alerts'
import { willBeAlerted } from '../../../rules/channels'
import { useServices } from '../../services'
import { useChannelPrefsQuery } from '../../store/api'
import { selectProfile } from '../../store/cache'
import { selectAreNotificationsAllowed } from '../../store/push'
import { usePolled } from './usePolled'

/** A referent's preferences for a beacon, and the alert types that no working channel would bring. */
export function useChannels(beaconId) {
  const { backgroundWatch } = useServices()
  const query = usePolled(useChannelPrefsQuery, beaconId)
  const profile = useSelector(selectProfile)
  const areNotificationsAllowed = useSelector(selectAreNotificationsAllowed)

  const prefs = query.data
  const works = {
    email: profile?.email !== null,
    sms: profile?.phoneE164 !== null,
    push: areNotificationsAllowed && backgroundWatch.isAvailable
  }
  const silentTypes = prefs
    ? ALERT_TYPES.filter(type => !willBeAlerted({ prefs, works }, type))
    : []

  return { query, prefs, silentTypes }
}
