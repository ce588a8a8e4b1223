import { useSelector } from 'react-redux'

import { hasStalePosition } from '../../../rules/staleness'
import { selectServerTime } from '../../store/time'

export function useIsStale(beacon) {
  return useSelector(state => hasStalePosition(beacon, selectServerTime(state)))
}
