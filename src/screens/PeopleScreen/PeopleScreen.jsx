import { useTranslation } from 'react-i18next'

import { useMembersQuery } from '../../store/api'
import { Section } from '../../ui'
import NotLoaded from '../components/NotLoaded'
import Page from '../components/Page'
import PageScroll from '../components/PageScroll'
import withBeacon from '../components/withBeacon'
import { usePolled } from '../hooks/usePolled'
import ChannelsSection from './components/ChannelsSection'
import MemberRow from './components/MemberRow'
import OwnerTools from './components/OwnerTools'
import RoleSection from './components/RoleSection'

export default withBeacon(PeopleScreen)

function PeopleScreen({ beacon }) {
  const { t } = useTranslation()
  const query = usePolled(useMembersQuery, beacon.id)
  const members = query.data

  return (
    <Page title={t('people.title')} subtitle={beacon.name}>
      {members ? <People beacon={beacon} members={members} /> : <NotLoaded query={query} />}
    </Page>
  )
}

function People({ beacon, members }) {
  const { t } = useTranslation()

  return (
    <PageScroll isPadded>
      <RoleSection memberRole="wearer" beacon={beacon} members={members} />
      <RoleSection memberRole="referent" beacon={beacon} members={members} />
      {beacon.roles.includes('referent') && <ChannelsSection beaconId={beacon.id} />}
      {beacon.roles.includes('owner') ? (
        <OwnerTools beacon={beacon} members={members} />
      ) : (
        <Section title={t('roles.owner')}>
          <MemberRow beacon={beacon} member={members.find(({ role }) => role === 'owner')} />
        </Section>
      )}
    </PageScroll>
  )
}
