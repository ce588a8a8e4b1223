import { useEffect, useState } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { I18nextProvider } from 'react-i18next'
import { StatusBar, useColorScheme } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { PaperProvider } from 'react-native-paper'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider as StoreProvider } from 'react-redux'

import { createI18n } from './i18n'
import CrashScreen from './screens/CrashScreen/CrashScreen'
import Navigator from './screens/Navigator'
import { ServicesContext } from './services'
import { createStore } from './store'
import { launch } from './store/launch'
import { darkTheme, lightTheme } from './styles/themes'
import { Glyph } from './ui'

const PAPER_SETTINGS = { icon: props => <Glyph {...props} /> }

export default function App({ services }) {
  const [store] = useState(() => createStore(services))
  const [i18n] = useState(() => createI18n(services.locale.language))
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme

  useEffect(() => store.dispatch(launch()), [store])

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={services.windowMetrics}>
              <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
                <StatusBar barStyle="light-content" />
                <ErrorBoundary FallbackComponent={CrashScreen}>
                  <Navigator />
                </ErrorBoundary>
              </PaperProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </StoreProvider>
    </ServicesContext>
  )
}
