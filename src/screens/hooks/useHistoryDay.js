import { endOfDay } from 'date-fns/endOfDay'
import { startOfDay } from 'date-fns/startOfDay'

import { usePastAlertsQuery, usePastFixesQuery } from '../../store/api'
import { usePolled } from './usePolled'

const NO_FIXES = []

/** The fixes and alerts of one local day, which is not always 24 hours long. */
export function useHistoryDay(beacon, day) {
  const period = {
    beaconId: beacon.id,
    since: startOfDay(day).toISOString(),
    until: endOfDay(day).toISOString()
  }
  const alertsQuery = usePolled(usePastAlertsQuery, period)
  const fixesQuery = usePolled(usePastFixesQuery, period, { skip: !beacon.positionVisible })
  const queries = beacon.positionVisible ? [alertsQuery, fixesQuery] : [alertsQuery]

  return {
    unloadedQuery: queries.find(query => !query.data),
    alerts: alertsQuery.data,
    fixes: beacon.positionVisible ? fixesQuery.data : NO_FIXES
  }
}
