import { useEffect } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { useServices } from '../../services'
import { selectIsReferent } from '../../store/cache'
import { selectIsInForeground } from '../../store/connection'
import { syncPush } from '../../store/push'
import { showAlert } from '../showAlert'

/** Keeps this phone ready for alerts, and opens the alert whose notification is tapped. */
export function usePush(navigation) {
  const { permissions, push } = useServices()
  const dispatch = useDispatch()
  const isReferent = useSelector(selectIsReferent)
  const isInForeground = useSelector(selectIsInForeground)

  useEffect(
    () => push.onOpen(({ alertId, beaconId }) => showAlert(navigation, { id: alertId, beaconId })),
    [push, navigation]
  )

  // Asked of referents only, at the moment when the reason is plain to them.
  useEffect(() => {
    if (isReferent) permissions.requestNotifications().then(() => dispatch(syncPush()))
  }, [isReferent, permissions, dispatch])

  // The permission can change in the system's settings while the app is away.
  useEffect(() => {
    if (isInForeground && isReferent !== undefined) dispatch(syncPush())
  }, [isInForeground, isReferent, dispatch])
}
