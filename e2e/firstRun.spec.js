import assert from 'node:assert/strict'
import { it } from 'node:test'

import { press, read, startJourney } from './preview.js'

it('takes a newcomer from registering to a beacon with a referent', async test => {
  const journey = await startJourney()
  test.after(journey.stop)

  const { phone: noa } = await journey.signInAs('Noa Le Gall')
  await noa.getByLabel('Mobile number').fill('06 12 34 56 78')
  await press(noa, 'Continue')

  await press(noa, 'Add a beacon')
  await noa.getByLabel('Serial number').fill('vg 104217')
  await noa.getByLabel('Activation code').fill('7kq4m2xp9htd')
  await press(noa, 'Link the beacon')
  await noa.getByLabel('Beacon name').fill('Wing foil')
  await press(noa, 'Continue')

  await press(noa, 'Invite people')
  await press(noa, 'Invite a referent')
  await noa.getByLabel('E-mail').fill('Tom@example.org')
  await press(noa, /^Invite$/)
  await read(noa, 'Invited just now')

  const { phone: tom } = await journey.signInAs('Tom Martin')
  await press(tom, 'An invitation is waiting')
  await press(tom, 'Accept')

  assert.equal(await read(tom, 'Worn by Noa'), 'Referent · Worn by Noa')
})
