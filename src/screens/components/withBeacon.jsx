import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { useBeaconsQuery } from '../../store/api'
import { selectBeacon, selectBeacons } from '../../store/cache'
import { ActionButton, EmptyState } from '../../ui'
import { usePolled } from '../hooks/usePolled'
import EmergencyCalls from './EmergencyCalls'
import NotLoaded from './NotLoaded'
import Page from './Page'
import PageScroll from './PageScroll'

/** Gives a screen the `beacon` that its route names, kept up to date, or says why there is none. */
export default function withBeacon(Screen) {
  return function ScreenWithBeacon({ navigation, route }) {
    const { t } = useTranslation()
    const query = usePolled(useBeaconsQuery)
    const isListLoaded = useSelector(state => selectBeacons(state) !== null)
    const beacon = useSelector(state => selectBeacon(state, route.params.beaconId))

    if (beacon) return <Screen navigation={navigation} route={route} beacon={beacon} />

    if (!isListLoaded) {
      return (
        <Page title={t('common.appName')} actions={<EmergencyCalls />}>
          <NotLoaded query={query} />
        </Page>
      )
    }

    return (
      <Page
        title={t('common.appName')}
        actions={<ActionButton label={t('beacon.gone.action')} onPress={navigation.popToTop} />}
      >
        <PageScroll>
          <EmptyState icon="link-off" title={t('beacon.gone.title')} text={t('beacon.gone.text')} />
        </PageScroll>
      </Page>
    )
  }
}
