import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { ActionButton, EmptyState, InfoRow, Panel } from '../../../ui'
import Page from '../../components/Page'
import PageScroll from '../../components/PageScroll'
import { usePersonName } from '../../hooks/usePersonName'
import { useTimeWords } from '../../hooks/useTimeWords'
import AcknowledgementRow from './AcknowledgementRow'
import CallerRows from './CallerRows'
import OtherOpenAlerts from './OtherOpenAlerts'
import TellTheCentre from './TellTheCentre'

export default function ClosedAlert({ alert, beacon }) {
  const { t } = useTranslation()
  const { moment } = useTimeWords()
  const nameOf = usePersonName()
  const navigation = useNavigation()

  return (
    <Page
      title={t(`alertTypes.${alert.type}`)}
      subtitle={beacon.name}
      actions={<ActionButton tone="tonal" label={t('common.done')} onPress={navigation.goBack} />}
    >
      <PageScroll>
        <OtherOpenAlerts alert={alert} beacon={beacon} />
        <EmptyState
          icon="check"
          title={t(`alert.closedAs.${alert.closeReason}`)}
          text={t('alert.closedBy', {
            name: nameOf(alert.closedBy, alert.closedByName),
            time: moment(alert.closedAt)
          })}
        >
          <Panel>
            <InfoRow
              icon="clock-outline"
              title={t('alert.startedAt', { time: moment(alert.startedAt) })}
            />
            <AcknowledgementRow alert={alert} />
            <CallerRows alert={alert} />
          </Panel>
          {beacon.openAlerts.length === 0 && <TellTheCentre alert={alert} />}
        </EmptyState>
      </PageScroll>
    </Page>
  )
}
