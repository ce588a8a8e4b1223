import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { useProfileQuery } from '../../store/api'
import { selectProfile } from '../../store/cache'
import { ActionButton } from '../../ui'
import EmailCodeNotice from '../components/EmailCodeNotice'
import NotLoaded from '../components/NotLoaded'
import Page from '../components/Page'
import PageScroll from '../components/PageScroll'
import ProfileFields from '../components/ProfileFields'
import RequestProblem from '../components/RequestProblem'
import UnsavedChangesGuard from '../components/UnsavedChangesGuard'
import { usePolled } from '../hooks/usePolled'
import { useProfileForm } from '../hooks/useProfileForm'
import AccountSection from './components/AccountSection'

export default function ProfileScreen() {
  const { t } = useTranslation()
  const query = usePolled(useProfileQuery)
  const profile = useSelector(selectProfile)

  if (profile) return <LoadedProfile />
  return (
    <Page title={t('profile.title')}>
      <NotLoaded query={query} />
    </Page>
  )
}

function LoadedProfile() {
  const { t } = useTranslation()
  const form = useProfileForm()
  const { saving, isDirty } = form
  const isJustSaved = saving.isSuccess && !isDirty

  const actions = (
    <>
      <RequestProblem lead={t('common.notSaved')} error={saving.error} />
      <ActionButton
        label={isJustSaved ? t('common.saved') : t('common.save')}
        disabled={!isDirty}
        isBusy={saving.isLoading}
        onPress={() => form.save(form.changes)}
      />
    </>
  )

  return (
    <Page title={t('profile.title')} actions={actions}>
      <EmailCodeNotice isBanner />
      <PageScroll isPadded>
        <ProfileFields form={form} />
        <AccountSection />
      </PageScroll>
      <UnsavedChangesGuard isDirty={isDirty} />
    </Page>
  )
}
