import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { useServices } from '../../services'
import NotLoaded from '../components/NotLoaded'
import Page from '../components/Page'
import { useIsInFront } from '../hooks/useIsInFront'
import CallButtons from './components/CallButtons'
import ClosedAlert from './components/ClosedAlert'
import HandoffStatus from './components/HandoffStatus'
import OpenAlert from './components/OpenAlert'
import { useAlert } from './useAlert'

export default function AlertScreen({ route }) {
  const { t } = useTranslation()
  const { alertId } = route.params
  const { query, beacon, openAlert, closedAlert } = useAlert(route.params)
  const { notifier } = useServices()
  const isInFront = useIsInFront()

  // The notification rings until it is dismissed, and must not ring through the call.
  useEffect(() => {
    if (isInFront) notifier.dismiss(alertId)
  }, [isInFront, notifier, alertId])

  if (closedAlert) return <ClosedAlert alert={closedAlert} beacon={beacon} />
  if (openAlert) return <OpenAlert alert={openAlert} beacon={beacon} />
  return (
    <Page isAlert title={t('alert.title')} actions={<CallButtons alertId={alertId} />}>
      <HandoffStatus isBanner alertId={alertId} />
      <NotLoaded query={query} />
    </Page>
  )
}
