import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useAcknowledgeAlertMutation } from '../../../store/api'
import { useStyles } from '../../../styles/useStyles'
import { ActionButton } from '../../../ui'
import Page from '../../components/Page'
import PageScroll from '../../components/PageScroll'
import RequestProblem from '../../components/RequestProblem'
import StaleNotice from '../../components/StaleNotice'
import TopBarMenu from '../../components/TopBarMenu'
import { useTimeWords } from '../../hooks/useTimeWords'
import AlertFacts from './AlertFacts'
import AlertMap from './AlertMap'
import AlertPosition from './AlertPosition'
import CallButtons from './CallButtons'
import CloseAlertDialog from './CloseAlertDialog'
import OtherOpenAlerts from './OtherOpenAlerts'
import WearerHeading from './WearerHeading'

export default function OpenAlert({ alert, beacon }) {
  const { t } = useTranslation()
  const { age, moment } = useTimeWords()
  const styles = useStyles(stylesFor)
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

  const actions = (
    <>
      {canAcknowledge && (
        <RequestProblem lead={t('alert.acknowledgeFailed')} error={acknowledging.error} />
      )}
      <CallButtons>
        <ActionButton tone="tonal" {...(canAcknowledge ? acknowledgeAction : closeAction)} />
      </CallButtons>
    </>
  )

  return (
    <Page
      isAlert
      title={t(`alertTypes.${alert.type}`)}
      subtitle={t('alert.started', { time: moment(alert.startedAt), age: age(alert.startedAt) })}
      right={<TopBarMenu items={[closeAction]} />}
      actions={actions}
    >
      <PageScroll>
        <View style={styles.content}>
          <OtherOpenAlerts alert={alert} beacon={beacon} />
          <StaleNotice isBanner beacon={beacon} />
          <WearerHeading beacon={beacon} />
          <AlertMap alert={alert} beacon={beacon} />
          <AlertPosition beacon={beacon} />
          <AlertFacts alert={alert} />
        </View>
      </PageScroll>
      {isClosing && (
        <CloseAlertDialog alert={alert} beacon={beacon} onCancel={() => setIsClosing(false)} />
      )}
    </Page>
  )
}

function stylesFor({ colors, grid }) {
  return {
    content: { flexGrow: 1, backgroundColor: colors.surface, paddingBottom: grid(1) }
  }
}
