import { useSelector } from 'react-redux'

import { useAlertQuery, useBeaconsQuery } from '../../store/api'
import { selectAlertDetails, selectBeacon } from '../../store/cache'
import { usePolled } from '../hooks/usePolled'

/**
 * What is known of an alert. An open one comes from the cache and needs no more than the beacon
 * list, so that its screen works offline even when it was never opened before.
 */
export function useAlert({ alertId, beaconId }) {
  const query = usePolled(useAlertQuery, alertId)
  usePolled(useBeaconsQuery)
  const beacon = useSelector(state => selectBeacon(state, beaconId))
  const details = useSelector(state => selectAlertDetails(state, alertId))
  const summary = beacon?.openAlerts.find(({ id }) => id === alertId)

  return {
    query,
    beacon,
    openAlert: summary && { ...details, ...summary },
    closedAlert: beacon && query.data?.state === 'closed' ? query.data : undefined
  }
}
