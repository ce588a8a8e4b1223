import { useTranslation } from 'react-i18next'

import { useInvitationsQuery } from '../../store/api'
import NotLoaded from '../components/NotLoaded'
import Page from '../components/Page'
import PageScroll from '../components/PageScroll'
import { usePolled } from '../hooks/usePolled'
import InvitationCard from './components/InvitationCard'
import NoInvitation from './components/NoInvitation'

export default function InvitationsScreen({ navigation }) {
  const { t } = useTranslation()
  const query = usePolled(useInvitationsQuery)
  const invitations = query.data

  function handleAccepted() {
    if (invitations.length === 1) navigation.goBack()
  }

  return (
    <Page title={t('invitations.title')}>
      {invitations ? (
        <PageScroll isPadded={invitations.length > 0}>
          {invitations.length === 0 && <NoInvitation />}
          {invitations.map(invitation => (
            <InvitationCard
              key={invitation.id}
              invitation={invitation}
              onAccepted={handleAccepted}
            />
          ))}
        </PageScroll>
      ) : (
        <NotLoaded query={query} />
      )}
    </Page>
  )
}
