import { createListeners } from '../../src/tools/listeners'

export function createAppState() {
  const listeners = createListeners()
  let isInForeground = true
  listeners.add(value => (isInForeground = value))

  return {
    isInForeground: () => isInForeground,
    onChange: listeners.add,

    goToBackground: () => listeners.tell(false),
    returnToForeground: () => listeners.tell(true)
  }
}
