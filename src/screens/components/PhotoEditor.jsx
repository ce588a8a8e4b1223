import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useServices } from '../../services'
import { useRemovePhotoMutation, useSavePhotoMutation } from '../../store/api'
import { useStyles } from '../../styles/useStyles'
import { describeError } from '../../tools/requestErrors'
import { ActionButton, Problem, RoundButton } from '../../ui'
import PersonAvatar from './PersonAvatar'
import RequestDialog from './RequestDialog'

export default function PhotoEditor({ profile }) {
  const { t } = useTranslation()
  const { photoPicker } = useServices()
  const styles = useStyles(stylesFor)
  const [savePhoto, saving] = useSavePhotoMutation()
  const [removePhoto] = useRemovePhotoMutation()
  const [isRemoving, setIsRemoving] = useState(false)
  const [problem, setProblem] = useState()

  async function handlePick() {
    try {
      const photo = await photoPicker.pick()
      if (!photo) return
      const { error } = await savePhoto(photo)
      setProblem(describeError(t, error))
    } catch {
      setProblem(t('profile.photo.cannotOpen'))
    }
  }

  return (
    <>
      <View style={styles.row}>
        <PersonAvatar person={profile} size={64} />
        <View style={styles.button}>
          <ActionButton
            tone="tonal"
            label={profile.photoUrl ? t('profile.photo.change') : t('profile.photo.add')}
            isBusy={saving.isLoading}
            onPress={handlePick}
          />
        </View>
        {profile.photoUrl && (
          <RoundButton
            icon="delete-outline"
            label={t('profile.photo.remove')}
            onPress={() => setIsRemoving(true)}
          />
        )}
      </View>
      <Problem text={problem} />
      {isRemoving && (
        <RequestDialog
          title={t('profile.photo.remove')}
          confirmLabel={t('common.remove')}
          send={removePhoto}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </>
  )
}

function stylesFor({ grid }) {
  return {
    row: { flexDirection: 'row', alignItems: 'center', gap: grid(1.5) },
    button: { flex: 1 }
  }
}
