import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectUserId } from '../../../store/auth'
import { selectWantsOperatorWords } from '../../../store/rescue'
import { useStyles } from '../../../styles/useStyles'
import PageScroll from '../../components/PageScroll'
import StaleNotice from '../../components/StaleNotice'
import AlertFacts from './AlertFacts'
import AlertMap from './AlertMap'
import AlertPosition from './AlertPosition'
import HandoffStatus from './HandoffStatus'
import OperatorWords from './OperatorWords'
import OtherOpenAlerts from './OtherOpenAlerts'
import WearerHeading from './WearerHeading'

/** Leads with the map before a call, and with the words for the operator after one. */
export default function AlertBody({ alert, beacon }) {
  const myId = useSelector(selectUserId)
  const wantsWords = useSelector(state => selectWantsOperatorWords(state, alert.id))
  const hasCalledBefore = alert.handoff?.callers.some(caller => caller.userId === myId)

  // Two components, so that the words start at the top however far the map view was scrolled.
  const Body = wantsWords || hasCalledBefore ? AfterCall : BeforeCall
  return <Body alert={alert} beacon={beacon} />
}

function BeforeCall({ alert, beacon }) {
  const styles = useStyles(stylesFor)

  return (
    <PageScroll>
      <View style={styles.body}>
        <OtherOpenAlerts alert={alert} beacon={beacon} />
        <StaleNotice isBanner beacon={beacon} />
        <WearerHeading beacon={beacon} />
        <AlertMap alert={alert} beacon={beacon} />
        <AlertPosition beacon={beacon} />
        <HandoffStatus isBanner alertId={alert.id} onServer={alert.handoff} />
        <AlertFacts alert={alert} beacon={beacon} />
      </View>
    </PageScroll>
  )
}

function AfterCall({ alert, beacon }) {
  const styles = useStyles(stylesFor)

  return (
    <PageScroll>
      <View style={styles.words}>
        <OperatorWords alert={alert} beacon={beacon} />
        <HandoffStatus alertId={alert.id} onServer={alert.handoff} />
      </View>
      <View style={styles.body}>
        <OtherOpenAlerts alert={alert} beacon={beacon} />
        <WearerHeading beacon={beacon} />
        <AlertMap alert={alert} beacon={beacon} />
        <AlertFacts alert={alert} beacon={beacon} />
      </View>
    </PageScroll>
  )
}

function stylesFor({ colors, grid }) {
  return {
    words: { gap: grid(1.5), padding: grid(1.5) },
    body: { flexGrow: 1, backgroundColor: colors.surface, paddingBottom: grid(1) }
  }
}
