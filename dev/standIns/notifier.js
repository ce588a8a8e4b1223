import { createListeners } from '../../src/tools/listeners'

/** Stands in for the system's notifications. `launchTap` is the one that started the app. */
export function createNotifier({ isAllowed = true, launchTap = null, onShow = () => {} } = {}) {
  const taps = createListeners()
  const shown = []
  const dismissed = []

  return {
    isAllowed: async () => isAllowed,
    async show(message) {
      if (!isAllowed) return false
      shown.push(message)
      onShow(message)
      return true
    },
    dismiss: alertId => dismissed.push(alertId),
    clear: () => shown.splice(0),
    onTap: taps.add,
    takeLaunchTap: async () => launchTap,

    shown,
    dismissed,
    tap: taps.tell
  }
}
