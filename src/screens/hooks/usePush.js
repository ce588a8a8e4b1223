import { useEffect } from 'react'
import { useDispatch } from 'react-redux'

import { useServices } from '../../services'
import { refreshAll } from '../../store/api'
import { showAlert } from '../showAlert'

/** A push refreshes what is on screen, and a tap on its notification opens the alert. */
export function usePush(navigation) {
  const { push } = useServices()
  const dispatch = useDispatch()

  useEffect(() => push?.onMessage(() => dispatch(refreshAll())), [push, dispatch])

  useEffect(
    () => push?.onOpen(({ alertId, beaconId }) => showAlert(navigation, { id: alertId, beaconId })),
    [push, navigation]
  )
}
