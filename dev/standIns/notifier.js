import { createListeners } from '../../src/tools/listeners'

/** Stands in for the system's notifications. `launchTap` is the one that started the app. */
export function createNotifier({ isAllowed = true, launchTap = null, onShow = () => {} } = {}) {
  const taps = createListeners()
  const shown = []

  return {
    isAllowed: async () => isAllowed,
    async show(message) {
      if (!isAllowed) return false
      shown.push(message)
      onShow(message)
      return true
    },
    clear: () => shown.splice(0),
    onTap: taps.add,
    takeLaunchTap: async () => launchTap,

    shown,
    tap: taps.tell
  }
}
