import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { useAcknowledgeAlertMutation } from '../../../store/api'
import { operatorWordsRequested } from '../../../store/rescue'
import { ActionButton } from '../../../ui'
import Page from '../../components/Page'
import RequestProblem from '../../components/RequestProblem'
import TopBarMenu from '../../components/TopBarMenu'
import { useTimeWords } from '../../hooks/useTimeWords'
import AlertBody from './AlertBody'
import CallButtons from './CallButtons'
import CloseAlertDialog from './CloseAlertDialog'

export default function OpenAlert({ alert, beacon }) {
  const { t } = useTranslation()
  const { age, moment } = useTimeWords()
  const dispatch = useDispatch()
  const [acknowledge, acknowledging] = useAcknowledgeAlertMutation()
  const [isClosing, setIsClosing] = useState(false)

  const canAcknowledge = alert.state === 'active' && beacon.roles.includes('referent')
  const acknowledgeAction = {
    icon: 'check',
    label: t('alert.acknowledge'),
    isBusy: acknowledging.isLoading,
    onPress: () => acknowledge(alert.id)
  }
  const closeAction = {
    icon: 'close-circle-outline',
    label: t('alert.close.open'),
    onPress: () => setIsClosing(true)
  }
  const wordsAction = {
    icon: 'account-voice',
    label: t('operator.show'),
    onPress: () => dispatch(operatorWordsRequested(alert.id))
  }

  const actions = (
    <>
      {canAcknowledge && (
        <RequestProblem lead={t('alert.acknowledgeFailed')} error={acknowledging.error} />
      )}
      <CallButtons alertId={alert.id}>
        <ActionButton tone="tonal" {...(canAcknowledge ? acknowledgeAction : closeAction)} />
      </CallButtons>
    </>
  )

  return (
    <Page
      isAlert
      title={t(`alertTypes.${alert.type}`)}
      subtitle={t('alert.started', { time: moment(alert.startedAt), age: age(alert.startedAt) })}
      right={<TopBarMenu items={[wordsAction, closeAction]} />}
      actions={actions}
    >
      <AlertBody alert={alert} beacon={beacon} />
      {isClosing && (
        <CloseAlertDialog alert={alert} beacon={beacon} onCancel={() => setIsClosing(false)} />
      )}
    </Page>
  )
}
