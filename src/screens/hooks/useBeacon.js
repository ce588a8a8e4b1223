import { useSelector } from 'react-redux'

import { useBeaconsQuery } from '../../store/api'
import { selectBeacon } from '../../store/cache'
import { usePolled } from './usePolled'

/** A beacon, kept up to date. Undefined once the user is no longer a member of it. */
export function useBeacon(beaconId) {
  usePolled(useBeaconsQuery)
  return useSelector(state => selectBeacon(state, beaconId))
}
