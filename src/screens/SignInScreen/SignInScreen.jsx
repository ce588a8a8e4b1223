import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { Icon, Text, useTheme } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'

import { selectAuthStatus } from '../../store/auth'
import { useStyles } from '../../styles/useStyles'
import { ActionBar, Loading } from '../../ui'
import EmergencyCalls from '../components/EmergencyCalls'
import ProviderButtons from './components/ProviderButtons'

/** Also shown at launch while the session is read, so that the calls are there from the start. */
export default function SignInScreen() {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles(stylesFor)
  const { top } = useSafeAreaInsets()
  const isRestoring = useSelector(selectAuthStatus) === 'restoring'

  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <ScrollView contentContainerStyle={styles.brand}>
        <Icon source="lighthouse-on" size={104} color={colors.onHeader} />
        <Text variant="displayLarge" role="heading" style={styles.name}>
          {t('common.appName')}
        </Text>
        <Text style={styles.tagline}>{t('signIn.tagline')}</Text>
      </ScrollView>
      <ActionBar>
        {isRestoring ? <Loading /> : <ProviderButtons />}
        <EmergencyCalls />
      </ActionBar>
    </View>
  )
}

function stylesFor({ colors, grid }) {
  return {
    screen: { flex: 1, backgroundColor: colors.header },
    brand: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: grid(1),
      padding: grid(2)
    },
    name: { color: colors.onHeader },
    tagline: {
      color: colors.onHeader,
      fontSize: 18,
      lineHeight: 26,
      maxWidth: grid(31),
      textAlign: 'center'
    }
  }
}
