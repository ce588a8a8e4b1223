import { hash, randomUUID } from 'node:crypto'

import { DEFAULT_SETTINGS } from '../rules/settings.js'
import { importBeacons } from '../server/beacons/importBeacons.js'
import { linkBeacon } from '../server/beacons/linkBeacon.js'
import { updateName, updateSettings } from '../server/beacons/queries.js'
import { upsertMembership } from '../server/people/queries.js'
import { BOXED_BEACON } from './samples/beacons.js'

// Puts ready-made accounts and beacons into a real server's database, for the samples and tests.

/** What the factory would make for a beacon number. */
export function factoryBeacon(number) {
  return {
    number,
    serial: `VG-${number}`,
    code: BOXED_BEACON.code,
    key: hash('sha256', `development key ${number}`, 'buffer'),
    simNumber: `+3370000${String(number).padStart(8, '0')}`,
    firmware: '1.4.2'
  }
}

export async function seedAccount({ db }, profile) {
  const { subject = randomUUID(), displayName, email, phoneE164, gearNote } = profile
  const { language = 'en', timeZone = 'Europe/Paris' } = profile
  const { id } = await db.row(
    `INSERT INTO users (provider, subject, display_name, email, phone_e164, gear_note,
                        language, time_zone)
     VALUES ('google', $1, $2, $3, $4, $5, $6, $7)
     RETURNING id`,
    [subject, displayName, email, phoneE164, gearNote, language, timeZone]
  )
  return { ...profile, id }
}

/** Without an `owner`, the beacon stays in its box. */
export async function seedBeacon(context, { number, name, owner, settings, ...people }) {
  const beacon = factoryBeacon(number)
  await importBeacons(context, [beacon])
  if (!owner) return beacon

  const { id } = await linkBeacon(context, owner.id, beacon)
  await updateName(context.db, { beaconId: id, name })
  await seedSettings(context, id, settings)
  await seedPeople(context, id, people)
  return { ...beacon, id }
}

async function seedSettings({ db, now }, beaconId, changes) {
  const settings = { ...DEFAULT_SETTINGS, ...changes }
  await updateSettings(db, { beaconId, settings, userId: null, now: now() })

  // Seeded settings count as the beacon's first, so that they are not pending.
  await db.rows('UPDATE beacon_settings SET version = 0 WHERE beacon_id = $1', [beaconId])
}

async function seedPeople({ db, now }, beaconId, { wearer, referents = [] }) {
  const active = { beaconId, status: 'active', now: now() }
  if (wearer) await upsertMembership(db, { ...active, userId: wearer.id, role: 'wearer', slot: 1 })
  for (const [index, { id }] of referents.entries()) {
    await upsertMembership(db, { ...active, userId: id, role: 'referent', slot: index + 1 })
  }
}
