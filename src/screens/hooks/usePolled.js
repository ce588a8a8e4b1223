import { useEffect } from 'react'

import { SECOND_MS } from '../../../rules/time'
import { useServices } from '../../services'
import { useIsInFront } from './useIsInFront'

const POLL_MS = 30 * SECOND_MS

/** Runs a query when its screen comes to the front, then every 30 s for as long as it stays there. */
export function usePolled(useQuery, argument, { skip = false } = {}) {
  const { clock } = useServices()
  const isActive = useIsInFront() && !skip

  const query = useQuery(argument, { skip: !isActive })
  const { refetch } = query

  useEffect(() => {
    if (isActive) return clock.every(POLL_MS, refetch)
  }, [isActive, clock, refetch])

  return query
}
