import { View } from 'react-native'
import { Avatar, useTheme } from 'react-native-paper'

import { usePhotoQuery } from '../../store/api'
import { faces } from '../../styles/fonts'
import { initials } from '../../tools/names'

export default function PersonAvatar({ person, size }) {
  const { colors } = useTheme()
  const photoUrl = person?.photoUrl
  const { currentData: photo } = usePhotoQuery(photoUrl, { skip: !photoUrl })

  if (photo) return <Avatar.Image aria-hidden size={size} source={{ uri: photo }} />

  return (
    <View aria-hidden>
      <Avatar.Text
        size={size}
        label={initials(person?.displayName ?? '?')}
        color={colors.onTonal}
        maxFontSizeMultiplier={1}
        style={{ backgroundColor: colors.tonal }}
        labelStyle={[faces.medium, { fontSize: size * 0.38 }]}
      />
    </View>
  )
}
