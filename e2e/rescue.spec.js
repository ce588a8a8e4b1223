import assert from 'node:assert/strict'
import { it } from 'node:test'

import { press, read, startJourney } from './preview.js'

it('gets the alert file to the centre after a call made offline and a restart', async test => {
  const journey = await startJourney()
  test.after(journey.stop)
  const { rescueCentre } = journey.outside
  await journey.fleet[0].beacon.press()
  const { phone, panel } = await journey.signInAs('Claire Martin')
  await press(phone, 'Open the alert')
  await read(phone, 'Sent to 3 referents')

  await panel.getByLabel('Phone network').selectOption('offline')
  await read(phone, 'Offline')
  await press(phone, 'Call sea rescue')
  await read(panel, 'Dialled 196')

  await panel.reload()
  await press(phone, /Kite bracelet.*Manual alert/)
  await read(phone, 'waiting on this phone')
  assert.deepEqual(rescueCentre.received, [])

  await panel.getByLabel('Phone network').selectOption('online')
  await read(panel, 'Rescue centre received: Alert')
  await read(phone, 'The rescue centre has the alert file')
  assert.equal(rescueCentre.received[0].info.contact, 'Claire Martin, +33639980101')
})
