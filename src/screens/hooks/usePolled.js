import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import { useSelector } from 'react-redux'

import { SECOND_MS } from '../../../rules/time'
import { useServices } from '../../services'
import { selectIsInForeground } from '../../store/connection'

const POLL_MS = 30 * SECOND_MS

/** Runs a query when its screen comes to the front, then every 30 s for as long as it stays there. */
export function usePolled(useQuery, argument, { skip = false } = {}) {
  const { clock } = useServices()
  const isFocused = useIsFocused()
  const isInForeground = useSelector(selectIsInForeground)
  const isActive = isFocused && isInForeground && !skip

  const query = useQuery(argument, { skip: !isActive })
  const { refetch } = query

  useEffect(() => {
    if (isActive) return clock.every(POLL_MS, refetch)
  }, [isActive, clock, refetch])

  return query
}
