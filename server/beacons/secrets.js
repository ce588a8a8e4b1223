import { createHmac } from 'node:crypto'

import { compactLabel } from '../../rules/boxLabel.js'
import { seal, unseal } from './sealing.js'

export function hashCode(config, code) {
  return createHmac('sha256', config.BEACON_KEYS_SECRET).update(compactLabel(code)).digest()
}

export function sealBeaconKey(config, beaconKey) {
  return seal({ key: config.BEACON_KEYS_SECRET, content: beaconKey })
}

export function unsealBeaconKey(config, sealedKey) {
  const beaconKey = unseal({ key: config.BEACON_KEYS_SECRET, sealed: sealedKey })
  if (!beaconKey) throw new Error('BEACON_KEYS_SECRET is not the one this beacon was imported with')
  return beaconKey
}
