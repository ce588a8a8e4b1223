import { useTranslation } from 'react-i18next'

import { CHANNELS } from '../../../rules/channels'
import { useAlertQuery, useMembersQuery } from '../../store/api'
import { bestStatus } from '../../tools/deliveries'
import { CHANNEL_ICONS } from '../../tools/icons'
import { Badge, EmptyState, InfoRow, Section, SoftText } from '../../ui'
import NotLoaded from '../components/NotLoaded'
import Page from '../components/Page'
import PageScroll from '../components/PageScroll'
import { usePolled } from '../hooks/usePolled'

const LOOKS = {
  delivered: { tone: 'fresh', icon: 'check-all' },
  sent: { tone: 'tonal', icon: 'check' },
  sending: { tone: 'warning', icon: 'progress-upload' },
  failed: { tone: 'warning', icon: 'close-octagon-outline' },
  dropped: { tone: 'muted', icon: 'close' },
  none: { tone: 'muted', icon: 'minus' }
}

export default function DeliveriesScreen({ route }) {
  const { t } = useTranslation()
  const alertQuery = usePolled(useAlertQuery, route.params.alertId)
  const membersQuery = usePolled(useMembersQuery, route.params.beaconId)
  const missing = [alertQuery, membersQuery].find(query => !query.data)

  return (
    <Page title={t('deliveries.title')}>
      {missing ? (
        <NotLoaded query={missing} />
      ) : (
        <Referents members={membersQuery.data} deliveries={alertQuery.data.deliveries} />
      )}
    </Page>
  )
}

function Referents({ members, deliveries }) {
  const { t } = useTranslation()
  const referents = members.filter(({ role, status }) => role === 'referent' && status === 'active')

  function badgeFor(userId, channel) {
    const status = bestStatus(deliveries, { userId, channel })
    return <Badge {...LOOKS[status]} label={t(`deliveries.status.${status}`)} />
  }

  if (referents.length === 0) {
    return (
      <PageScroll>
        <EmptyState
          icon="account-off-outline"
          title={t('deliveries.noReferent')}
          text={t('deliveries.noReferentHelp')}
        />
      </PageScroll>
    )
  }

  return (
    <PageScroll isPadded>
      {referents.map(({ userId, displayName }) => (
        <Section key={userId} title={displayName ?? t('common.someone')}>
          {CHANNELS.map(channel => (
            <InfoRow
              key={channel}
              icon={CHANNEL_ICONS[channel]}
              title={t(`channels.names.${channel}`)}
              trailing={badgeFor(userId, channel)}
            />
          ))}
        </Section>
      ))}
      <SoftText>{t('deliveries.legend')}</SoftText>
    </PageScroll>
  )
}
