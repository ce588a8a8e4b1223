import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { distanceWords } from '../../tools/beaconWords'
import { EmptyState, InfoRow } from '../../ui'
import HistoryRow from '../components/HistoryRow'
import NotLoaded from '../components/NotLoaded'
import Page from '../components/Page'
import PageScroll from '../components/PageScroll'
import TrackMap from '../components/TrackMap'
import withBeacon from '../components/withBeacon'
import { useHistoryDay } from '../hooks/useHistoryDay'
import { useTimeWords } from '../hooks/useTimeWords'
import { showAlert } from '../showAlert'

/** One fix or alert on the track of its day. The route holds its id, and never a position. */
export default withBeacon(HistoryEntryScreen)

function HistoryEntryScreen({ beacon, route }) {
  const { fullDate } = useTimeWords()
  const { id, time } = route.params

  return (
    <Page title={fullDate(time)} subtitle={beacon.name}>
      <Entry beacon={beacon} id={id} time={time} />
    </Page>
  )
}

function Entry({ beacon, id, time }) {
  const { t } = useTranslation()
  const { datedMoment } = useTimeWords()
  const navigation = useNavigation()
  const { unloadedQuery, alerts, fixes } = useHistoryDay(beacon, time)

  if (unloadedQuery) return <NotLoaded query={unloadedQuery} />

  const alert = alerts.find(each => each.id === id)
  const fix = beacon.positionVisible && (alert?.startFix ?? fixes.find(each => each.id === id))

  return (
    <PageScroll>
      {fix ? (
        <TrackMap fix={fix} track={fixes} isAlert={Boolean(alert)} />
      ) : (
        <EmptyState
          icon="map-marker-off-outline"
          title={t('history.noPosition')}
          text={beacon.positionVisible ? t('history.noPositionHelp') : t('position.hidden')}
        />
      )}

      {alert && <HistoryRow alert={alert} />}
      {fix && <HistoryRow fix={fix} />}
      {fix && (
        <InfoRow
          icon="history"
          title={t('history.pastPosition', { time: datedMoment(fix.fixAt) })}
          text={`${t('beacon.accuracy')} ± ${distanceWords(t, fix.accuracyM)}`}
        />
      )}
      {alert && (
        <InfoRow
          icon="alert-outline"
          title={t('history.seeAlert')}
          onPress={() => showAlert(navigation, alert)}
        />
      )}
    </PageScroll>
  )
}
