import { useState } from 'react'
import { useDispatch } from 'react-redux'

import { api, refreshAll } from '../../store/api'

/** Props for a list or a RefreshControl. The spinner shows for a pull, and never for a poll. */
export function usePullToRefresh() {
  const dispatch = useDispatch()
  const [refreshing, setRefreshing] = useState(false)

  async function onRefresh() {
    setRefreshing(true)
    dispatch(refreshAll())
    await Promise.all(dispatch(api.util.getRunningQueriesThunk()))
    setRefreshing(false)
  }

  return { refreshing, onRefresh }
}
