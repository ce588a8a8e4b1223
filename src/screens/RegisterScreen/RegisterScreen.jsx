import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ActionButton, RoundButton, SoftText } from '../../ui'
import Page from '../components/Page'
import PageScroll from '../components/PageScroll'
import ProfileFields from '../components/ProfileFields'
import RequestProblem from '../components/RequestProblem'
import SignOutDialog from '../components/SignOutDialog'
import { useProfileForm } from '../hooks/useProfileForm'

export default function RegisterScreen() {
  const { t } = useTranslation()
  const form = useProfileForm()
  const [isSigningOut, setIsSigningOut] = useState(false)

  const signOutButton = (
    <RoundButton
      isOnHeader
      icon="close"
      label={t('profile.signOut.action')}
      onPress={() => setIsSigningOut(true)}
    />
  )
  const actions = (
    <>
      <RequestProblem lead={t('common.notSaved')} error={form.saving.error} />
      <ActionButton
        label={t('common.continue')}
        isBusy={form.saving.isLoading}
        onPress={() => form.save(form.values)}
      />
    </>
  )

  return (
    <Page title={t('register.title')} left={signOutButton} actions={actions}>
      <PageScroll isPadded>
        <SoftText variant="bodyLarge">{t('register.text')}</SoftText>
        <ProfileFields form={form} />
      </PageScroll>
      {isSigningOut && <SignOutDialog onClose={() => setIsSigningOut(false)} />}
    </Page>
  )
}
