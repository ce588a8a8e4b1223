import assert from 'node:assert/strict'
import { it } from 'node:test'

import { press, read, startJourney } from './preview.js'

it('acceptance check 6: takes a press through the real socket to the dialer of a referent', async test => {
  const journey = await startJourney()
  test.after(journey.stop)
  const { phone, panel } = await journey.signInAs('Claire Martin')
  await read(phone, 'Kite bracelet')

  await press(panel, 'Press the bracelet')
  assert.match(await phone.getByRole('alert').innerText(), /^Léa Martin: manual alert at/)

  await press(phone, 'Not now')
  await press(phone, /Kite bracelet.*Manual alert/)
  assert.match(await read(phone, '′ N'), /^47° \d\d\.\d{3}′ N\n003° \d\d\.\d{3}′ W$/)

  await press(phone, 'Call sea rescue')
  assert.match(await read(panel, /Dialled \d/), /Dialled 196$/)
})
