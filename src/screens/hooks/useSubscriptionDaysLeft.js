import { useSelector } from 'react-redux'

import { subscriptionDaysLeft } from '../../../rules/subscription'
import { selectServerTime } from '../../store/time'

export function useSubscriptionDaysLeft(beacon) {
  return useSelector(state => subscriptionDaysLeft(beacon, selectServerTime(state)))
}
