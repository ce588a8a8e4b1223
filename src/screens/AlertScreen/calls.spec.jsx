import { happen, press } from '../../../dev/testing/app'
import { openAlertAs } from '../../../dev/testing/app/scenes'

describe('the call buttons', () => {
  it('acceptance check 9: "Call 112" opens the dialer while offline', async () => {
    const { phone } = await openAlertAs('referent')
    await happen(() => phone.connection.setOnline(false))

    await press('Call 112')

    expect(phone.dialer.openedNumbers).toEqual(['112'])
  })

  it('dials 196 for sea rescue', async () => {
    const { phone } = await openAlertAs('referent')

    await press(/Call sea rescue/)

    expect(phone.dialer.openedNumbers).toEqual(['196'])
  })
})
