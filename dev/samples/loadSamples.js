import { seedAccount, seedBeacon } from '../seeding.js'
import { SAMPLE_ACCOUNTS } from './accounts.js'
import { BOXED_BEACON, SAMPLE_BEACONS } from './beacons.js'

/** Loads the sample accounts and beacons, unless an earlier run has. */
export async function loadSamples(context) {
  const { db } = context
  if (await db.row('SELECT id FROM beacons WHERE number = $1', [SAMPLE_BEACONS[0].number])) return

  const accounts = {}
  for (const [key, profile] of Object.entries(SAMPLE_ACCOUNTS)) {
    accounts[key] = await seedAccount(context, profile)
  }

  for (const { number, name, settings, people, subscriptionDaysLeft } of SAMPLE_BEACONS) {
    const { id } = await seedBeacon(context, {
      number,
      name,
      settings,
      owner: accounts[people.owner],
      wearer: accounts[people.wearer],
      referents: people.referents.map(key => accounts[key])
    })
    await db.rows(
      'UPDATE beacons SET subscription_ends_at = current_date + $2::int WHERE id = $1',
      [id, subscriptionDaysLeft]
    )
  }

  await seedBeacon(context, { number: BOXED_BEACON.number })
}
