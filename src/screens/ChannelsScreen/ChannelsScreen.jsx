import { useTranslation } from 'react-i18next'

import { useSaveChannelPrefsMutation } from '../../store/api'
import { ActionButton, Notice } from '../../ui'
import NotLoaded from '../components/NotLoaded'
import Page from '../components/Page'
import PageScroll from '../components/PageScroll'
import RequestProblem from '../components/RequestProblem'
import withBeacon from '../components/withBeacon'
import { useChannels } from '../hooks/useChannels'
import ChannelGrid from './components/ChannelGrid'
import PushLimit from './components/PushLimit'

export default withBeacon(ChannelsScreen)

function ChannelsScreen({ beacon }) {
  const { t } = useTranslation()
  const beaconId = beacon.id
  const { query, prefs, silentTypes } = useChannels(beaconId)
  const [savePrefs, saving] = useSaveChannelPrefsMutation()

  function turnOnEmailAndSms() {
    const changes = silentTypes.map(alertType => ({ alertType, email: true, sms: true }))
    savePrefs({ beaconId, changes })
  }

  return (
    <Page
      title={t('channels.title')}
      subtitle={beacon.name}
      actions={
        silentTypes.length > 0 && (
          <ActionButton label={t('channels.useEmailAndSms')} onPress={turnOnEmailAndSms} />
        )
      }
    >
      {prefs ? (
        <PageScroll isPadded>
          <ChannelGrid
            prefs={prefs}
            disabled={saving.isLoading}
            onChange={change => savePrefs({ beaconId, changes: [change] })}
          />
          <RequestProblem lead={t('common.notSaved')} error={saving.error} />
          {silentTypes.map(type => (
            <Notice key={type} icon="bell-off-outline" text={t(`channels.silent.${type}`)} />
          ))}
          <PushLimit />
        </PageScroll>
      ) : (
        <NotLoaded query={query} />
      )}
    </Page>
  )
}
