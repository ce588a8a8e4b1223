import { useSelector } from 'react-redux'

import { useServices } from '../../services'
import { useSaveProfileMutation } from '../../store/api'
import { selectProfile } from '../../store/cache'
import { useDraft } from './useDraft'

export function useProfileForm() {
  const { locale } = useServices()
  const profile = useSelector(selectProfile)
  const [saveProfile, saving] = useSaveProfileMutation()
  const draft = useDraft({
    displayName: profile.displayName ?? '',
    phoneE164: profile.phoneE164 ?? '',
    email: profile.pendingEmail ?? profile.email ?? '',
    gearNote: profile.gearNote ?? ''
  })

  async function save(fields) {
    const { error } = await saveProfile({ ...fields, country: locale.country })
    if (!error) draft.markSaved()
  }

  return { ...draft, profile, saving, save }
}
