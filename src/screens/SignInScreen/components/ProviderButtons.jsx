import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'

import { useServices } from '../../../services'
import { signIn } from '../../../store/auth'
import { useStyles } from '../../../styles/useStyles'
import { describeError } from '../../../tools/requestErrors'
import { ActionButton, Problem } from '../../../ui'

export default function ProviderButtons() {
  const { t } = useTranslation()
  const { signInProviders } = useServices()
  const styles = useStyles(stylesFor)
  const dispatch = useDispatch()
  const [busyProvider, setBusyProvider] = useState(null)
  const [problem, setProblem] = useState()

  async function handleSignIn(provider) {
    setBusyProvider(provider)
    try {
      const { error } = await dispatch(signIn(provider))
      setProblem(describeError(t, error))
    } catch {
      setProblem(t('signIn.failed'))
    } finally {
      setBusyProvider(null)
    }
  }

  return (
    <View style={styles.buttons}>
      <Problem text={problem} />
      {Object.keys(signInProviders).map(provider => (
        <ActionButton
          key={provider}
          tone="outline"
          icon={provider}
          label={t(`signIn.continueWith.${provider}`)}
          isBusy={busyProvider === provider}
          disabled={busyProvider !== null && busyProvider !== provider}
          onPress={() => handleSignIn(provider)}
        />
      ))}
    </View>
  )
}

function stylesFor({ grid }) {
  return {
    buttons: { gap: grid(1), paddingVertical: grid(1.5) }
  }
}
