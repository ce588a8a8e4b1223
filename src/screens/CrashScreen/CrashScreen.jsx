import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { cacheCleared } from '../../store/cache'
import { useStyles } from '../../styles/useStyles'
import { ActionBar, ActionButton, EmptyState } from '../../ui'
import EmergencyCalls from '../components/EmergencyCalls'
import TopBar from '../components/TopBar'

export default function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const dispatch = useDispatch()

  function handleRestart() {
    // If cached data caused the crash, keeping it would cause the next one.
    dispatch(cacheCleared())
    resetErrorBoundary()
  }

  return (
    <View style={styles.screen}>
      <TopBar title={t('common.appName')} />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState icon="restart-alert" title={t('crash.title')} text={t('crash.text')}>
          <ActionButton icon="restart" label={t('crash.restart')} onPress={handleRestart} />
        </EmptyState>
      </ScrollView>
      <ActionBar>
        <EmergencyCalls />
      </ActionBar>
    </View>
  )
}

function stylesFor({ colors }) {
  return {
    screen: { flex: 1, backgroundColor: colors.background },
    content: { flexGrow: 1 }
  }
}
