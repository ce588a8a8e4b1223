import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { useStyles } from '../styles/useStyles'
import SoftText from './SoftText'

export default function Loading() {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles(stylesFor)

  return (
    <View style={styles.root}>
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <SoftText variant="bodyLarge">{t('common.loading')}</SoftText>
    </View>
  )
}

function stylesFor({ grid }) {
  return {
    root: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: grid(2),
      padding: grid(3)
    }
  }
}
