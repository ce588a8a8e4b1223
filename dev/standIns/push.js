import { createListeners } from '../../src/tools/listeners'

/** A PushService that emits `{ alertId, type, beaconId, event }` on demand. */
export function createFakePush() {
  const messages = createListeners()
  const taps = createListeners()

  return {
    register: async () => 'fake-push-token',
    unregister: () => {},
    onMessage: messages.add,
    onOpen: taps.add,

    receive: messages.tell,
    tap: taps.tell
  }
}
