import assert from 'node:assert/strict'
import { describe, it } from 'node:test'

import { addCrew } from '../../dev/testing/crew.js'
import { NOON } from '../../dev/testing/examples.js'
import { serverForSpecs } from '../../dev/testing/serverForSpecs.js'
import { insertAlert } from '../alerts/queries.js'
import { upsertMembership } from '../people/queries.js'

describe('the database', async () => {
  const server = await serverForSpecs()
  const { db } = server.context

  async function addMemberToCrew({ role, slot }) {
    const { beacon } = await addCrew(server)
    const { id: userId } = await server.addAccount()
    const invitation = { userId, role, slot, status: 'invited', now: NOON }
    await upsertMembership(db, { beaconId: beacon.id, ...invitation })
  }

  it('refuses a fourth referent', async () => {
    await assert.rejects(addMemberToCrew({ role: 'referent', slot: 4 }), /slot_exists/)
  })

  it('refuses a second wearer', async () => {
    await assert.rejects(addMemberToCrew({ role: 'wearer', slot: 1 }), /one_member_per_slot/)
  })

  it('refuses a second owner', async () => {
    await assert.rejects(addMemberToCrew({ role: 'owner', slot: 1 }), /one_member_per_slot/)
  })

  it('refuses a linked beacon without an owner', async () => {
    const { owner } = await addCrew(server)

    const removal = db.rows('DELETE FROM memberships WHERE user_id = $1', [owner.id])

    await assert.rejects(removal, /owner_is_member/)
  })

  it('refuses a second open alert of one type', async () => {
    const { beacon } = await addCrew(server)
    await beacon.press()

    const second = insertAlert(db, { beaconId: beacon.id, type: 'manual', startedAt: NOON })

    await assert.rejects(second, /one_open_alert_per_type/)
  })

  it('refuses a zone without a centre', async () => {
    await assert.rejects(addCrew(server, { zoneEnabled: true }), /zone_has_centre/)
  })
})
