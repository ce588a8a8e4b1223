import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon, Text, useTheme } from 'react-native-paper'
import { useSelector } from 'react-redux'

import { CHANNELS } from '../../../../rules/channels'
import { selectIsOffline } from '../../../store/connection'
import { PINNED_TEXT_MAX_SCALE } from '../../../styles/fonts'
import { useStyles } from '../../../styles/useStyles'
import { CHANNEL_ICONS } from '../../../tools/icons'
import { Panel, SoftText, Toggle } from '../../../ui'

export default function ChannelGrid({ prefs, disabled, onChange }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles(stylesFor)
  const isOffline = useSelector(selectIsOffline)

  return (
    <Panel>
      <View style={styles.grid}>
        <View style={styles.row}>
          <View style={styles.type} />
          {CHANNELS.map(channel => (
            <View key={channel} style={styles.cell}>
              <Icon source={CHANNEL_ICONS[channel]} size={24} color={colors.softText} />
              <SoftText maxFontSizeMultiplier={PINNED_TEXT_MAX_SCALE}>
                {t(`channels.names.${channel}`)}
              </SoftText>
            </View>
          ))}
        </View>
        {prefs.map(({ alertType, ...isOn }) => (
          <View key={alertType} style={styles.row}>
            <Text variant="bodyLarge" style={styles.type}>
              {t(`channels.types.${alertType}`)}
            </Text>
            {CHANNELS.map(channel => (
              <View key={channel} style={styles.cell}>
                <Toggle
                  label={`${t(`alertTypes.${alertType}`)}, ${t(`channels.names.${channel}`)}`}
                  value={isOn[channel]}
                  disabled={disabled || isOffline}
                  onChange={value => onChange({ alertType, [channel]: value })}
                />
              </View>
            ))}
          </View>
        ))}
      </View>
    </Panel>
  )
}

function stylesFor({ grid }) {
  return {
    grid: { gap: grid(1), padding: grid(2), paddingRight: grid(1) },
    row: { flexDirection: 'row', alignItems: 'center' },
    type: { flex: 1.45 },
    cell: { flex: 1, alignItems: 'center' }
  }
}
