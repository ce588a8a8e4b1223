import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { KeyboardAvoidingView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStyles } from '../../styles/useStyles'
import { ActionBar, RoundButton } from '../../ui'
import ConnectionBanner from './ConnectionBanner'
import TopBar from './TopBar'

/** The frame of every signed-in screen: header, banners, content, and pinned `actions`. */
export default function Page({ actions, children, ...topBarProps }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(stylesFor)
  const { bottom } = useSafeAreaInsets()

  const backButton = (
    <RoundButton
      isOnHeader
      icon="arrow-left"
      label={t('common.back')}
      onPress={navigation.goBack}
    />
  )

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <TopBar left={backButton} {...topBarProps} />
      <ConnectionBanner />
      <View style={[styles.content, !actions && { marginBottom: bottom }]}>{children}</View>
      {actions && <ActionBar>{actions}</ActionBar>}
    </KeyboardAvoidingView>
  )
}

function stylesFor({ colors }) {
  return {
    page: { flex: 1, backgroundColor: colors.background },
    content: { flex: 1 }
  }
}
