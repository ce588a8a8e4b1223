import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper'

import { PINNED_TEXT_MAX_SCALE } from '../../../styles/fonts'
import { useStyles } from '../../../styles/useStyles'
import { ButtonRow } from '../../../ui'

const ICONS_BY_SCREEN = { Settings: 'tune', People: 'account-multiple', History: 'history' }

export default function BeaconTiles({ beaconId }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles(stylesFor)
  const navigation = useNavigation()

  return (
    <ButtonRow>
      {Object.entries(ICONS_BY_SCREEN).map(([screen, icon]) => (
        <TouchableRipple
          key={screen}
          role="button"
          borderless
          style={styles.tile}
          onPress={() => navigation.navigate(screen, { beaconId })}
        >
          <View style={styles.content}>
            <Icon source={icon} size={24} color={colors.onTonal} />
            <Text
              variant="labelMedium"
              maxFontSizeMultiplier={PINNED_TEXT_MAX_SCALE}
              style={styles.label}
            >
              {t(`beacon.tiles.${screen}`)}
            </Text>
          </View>
        </TouchableRipple>
      ))}
    </ButtonRow>
  )
}

function stylesFor({ colors, grid, corner }) {
  return {
    tile: { backgroundColor: colors.tonal, borderRadius: corner },
    content: { alignItems: 'center', paddingVertical: grid(1.25) },
    label: { color: colors.onTonal }
  }
}
