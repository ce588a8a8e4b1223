import { useTranslation } from 'react-i18next'
import { Icon, useTheme } from 'react-native-paper'
import { useSelector } from 'react-redux'

import { useBeaconsQuery } from '../../store/api'
import { selectBeacons } from '../../store/cache'
import { selectIsOffline } from '../../store/connection'
import { EmptyState } from '../../ui'
import EmergencyCalls from '../components/EmergencyCalls'
import NotLoaded from '../components/NotLoaded'
import Page from '../components/Page'
import PageScroll from '../components/PageScroll'
import { usePolled } from '../hooks/usePolled'
import BeaconList from './components/BeaconList'
import FirstSteps from './components/FirstSteps'

export default function HomeScreen() {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const beaconsQuery = usePolled(useBeaconsQuery)
  const beacons = useSelector(selectBeacons)
  const isOffline = useSelector(selectIsOffline)
  const isEmpty = beacons?.length === 0

  return (
    <Page
      title={t('common.appName')}
      left={<Icon source="lighthouse-on" size={26} color={colors.onHeader} />}
      actions={isOffline ? <EmergencyCalls /> : isEmpty && <FirstSteps />}
    >
      {!beacons && <NotLoaded query={beaconsQuery} />}
      {beacons?.length > 0 && <BeaconList beacons={beacons} />}
      {isEmpty && (
        <PageScroll>
          <EmptyState
            icon="watch-vibrate"
            title={t('home.empty.title')}
            text={t('home.empty.text')}
          />
        </PageScroll>
      )}
    </Page>
  )
}
