import { inTransaction } from '../db/database.js'
import { insertBeacon, selectFactoryRecord } from './queries.js'
import { hashCode, sealBeaconKey, unsealBeaconKey } from './secrets.js'

/** Stores all the beacons of a factory file, or none. */
export function importBeacons(context, beacons) {
  return inTransaction(context, async ({ db, config }) => {
    const conflicts = []
    let imported = 0

    for (const beacon of beacons) {
      const codeHash = hashCode(config, beacon.code)
      const sealedKey = sealBeaconKey(config, beacon.key)
      if (await insertBeacon(db, { ...beacon, codeHash, sealedKey })) {
        imported += 1
        continue
      }

      const known = await selectFactoryRecord(db, beacon.number)
      const isSame =
        known.codeHash.equals(codeHash) &&
        known.simNumber === beacon.simNumber &&
        unsealBeaconKey(config, known.sealedKey).equals(beacon.key)
      if (!isSame) {
        conflicts.push(`Line ${beacon.line}: ${beacon.serial} already has another code, key or SIM`)
      }
    }

    if (conflicts.length > 0) throw new Error(conflicts.join('\n'))
    return { imported, skipped: beacons.length - imported }
  })
}
