import { sendSignal } from '../db/signals.js'

/** At the commit, has every server process pass an alert's news on to the phones that it holds. */
export function signalAlert(tx, { id, type, beaconId }) {
  return sendSignal(tx.db, 'alert', { alertId: id, type, beaconId })
}
