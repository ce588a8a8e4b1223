import { parseSerial } from '../../rules/boxLabel.js'
import { Refusal } from '../../rules/Refusal.js'
import { inTransaction } from '../db/database.js'
import { upsertMembership } from '../people/queries.js'
import { lockBeacon, markLinked, selectFactoryRecord } from './queries.js'
import { readBeacon } from './readBeacons.js'
import { hashCode } from './secrets.js'

export async function linkBeacon(context, userId, label) {
  const beaconId = await findBeaconId(context, label)
  await context.guessLimits.activationCodes({ userId, isHit: beaconId !== null })
  if (!beaconId) throw new Refusal(404, 'Unknown code')

  return inTransaction(context, async tx => {
    const { ownerId } = await lockBeacon(tx.db, beaconId)
    if (ownerId && ownerId !== userId) throw new Refusal(409, 'Already linked to another account')

    if (!ownerId) {
      const link = { beaconId, userId, now: tx.now() }
      await markLinked(tx.db, link)
      await upsertMembership(tx.db, { ...link, role: 'owner', slot: 1, status: 'active' })
    }
    return readBeacon(tx, { userId, beaconId })
  })
}

async function findBeaconId({ db, config }, { serial, code }) {
  const parsed = parseSerial(serial)
  const beacon = parsed && (await selectFactoryRecord(db, parsed.number))
  return beacon?.codeHash.equals(hashCode(config, code)) ? beacon.id : null
}
