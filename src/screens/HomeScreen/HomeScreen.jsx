import { useTranslation } from 'react-i18next'
import { FAB, Icon, useTheme } from 'react-native-paper'
import { useSelector } from 'react-redux'

import { useBeaconsQuery } from '../../store/api'
import { selectBeacons } from '../../store/cache'
import { selectIsOffline } from '../../store/connection'
import { useStyles } from '../../styles/useStyles'
import { EmptyState, RoundButton } from '../../ui'
import EmergencyCalls from '../components/EmergencyCalls'
import NotLoaded from '../components/NotLoaded'
import Page from '../components/Page'
import PageScroll from '../components/PageScroll'
import { usePolled } from '../hooks/usePolled'
import BeaconList from './components/BeaconList'
import FirstSteps from './components/FirstSteps'
import HomeNotices from './components/HomeNotices'

export default function HomeScreen({ navigation }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles(stylesFor)
  const beaconsQuery = usePolled(useBeaconsQuery)
  const beacons = useSelector(selectBeacons)
  const isOffline = useSelector(selectIsOffline)

  const isEmpty = beacons?.length === 0
  const hasBeacons = beacons?.length > 0

  const profileButton = (
    <RoundButton
      isOnHeader
      icon="account-circle"
      label={t('profile.title')}
      onPress={() => navigation.navigate('Profile')}
    />
  )

  return (
    <Page
      title={t('common.appName')}
      left={<Icon source="lighthouse-on" size={26} color={colors.onHeader} />}
      right={profileButton}
      actions={isOffline ? <EmergencyCalls /> : isEmpty && <FirstSteps />}
    >
      <HomeNotices />
      {!beacons && <NotLoaded query={beaconsQuery} />}
      {hasBeacons && <BeaconList beacons={beacons} />}
      {isEmpty && (
        <PageScroll>
          <EmptyState
            icon="watch-vibrate"
            title={t('home.empty.title')}
            text={t('home.empty.text')}
          />
        </PageScroll>
      )}
      {hasBeacons && !isOffline && (
        <FAB
          icon="plus"
          label={t('home.addBeacon')}
          color={colors.onPrimary}
          style={styles.add}
          onPress={() => navigation.navigate('AddBeacon')}
        />
      )}
    </Page>
  )
}

function stylesFor({ colors, grid }) {
  return {
    add: { position: 'absolute', right: grid(2), bottom: grid(2), backgroundColor: colors.primary }
  }
}
