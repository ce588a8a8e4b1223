import { createListeners } from '../../src/tools/listeners'

export function createAppState() {
  const listeners = createListeners()

  return {
    isInForeground: () => true,
    onChange: listeners.add,

    goToBackground: () => listeners.tell(false),
    returnToForeground: () => listeners.tell(true)
  }
}
