import { encodeCommand } from '../fixes/protocol/frames.js'
import { selectCommandTarget } from './queries.js'
import { unsealBeaconKey } from './secrets.js'

export function queueCommandBySms(tx, { beaconId, ackSequence = 0 }) {
  return tx.jobs.add(tx.db, [{ queue: 'command', data: { beaconId, ackSequence } }])
}

/** The frame is made when it is sent, so that a retry carries the newest settings. */
export async function sendCommandBySms({ db, config, gateways, log }, { beaconId, ackSequence }) {
  const { number, sealedKey, simNumber, ...settings } = await selectCommandTarget(db, beaconId)
  const key = unsealBeaconKey(config, sealedKey)
  const frame = encodeCommand({ number, key }, { ...settings, ackSequence })

  try {
    await gateways.sms.send({ to: simNumber, text: frame.toString('base64') })
  } catch (error) {
    if (!error.isPermanent) throw error
    log.error({ beaconId, err: error }, 'Command refused by the SMS gateway')
  }
}
