import { AppState } from 'react-native'

export const appState = {
  isInForeground: () => AppState.currentState !== 'background',

  onChange(listener) {
    const subscription = AppState.addEventListener('change', state => {
      listener(state !== 'background')
    })
    return () => subscription.remove()
  }
}
