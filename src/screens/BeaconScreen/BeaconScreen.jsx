import { useTranslation } from 'react-i18next'

import { wearerWords } from '../../tools/beaconWords'
import { Notice } from '../../ui'
import AlertLink from '../components/AlertLink'
import Page from '../components/Page'
import PageScroll from '../components/PageScroll'
import StaleNotice from '../components/StaleNotice'
import withBeacon from '../components/withBeacon'
import BeaconMap from './components/BeaconMap'
import BeaconSummary from './components/BeaconSummary'
import BeaconTiles from './components/BeaconTiles'

export default withBeacon(BeaconScreen)

function BeaconScreen({ beacon, navigation }) {
  const { t } = useTranslation()

  return (
    <Page
      title={beacon.name}
      subtitle={wearerWords(t, beacon)}
      actions={<BeaconTiles beaconId={beacon.id} />}
    >
      <PageScroll>
        {beacon.openAlerts.map(alert => (
          <AlertLink key={alert.id} alert={alert} />
        ))}
        <StaleNotice isBanner beacon={beacon} />
        {beacon.alertedReferentCount === 0 && (
          <Notice
            isBanner
            icon="shield-alert-outline"
            text={t('readiness.nobodyAlerted')}
            onPress={() => navigation.navigate('People', { beaconId: beacon.id })}
          />
        )}
        <BeaconMap beacon={beacon} />
        <BeaconSummary beacon={beacon} />
      </PageScroll>
    </Page>
  )
}
