import { screen } from '@testing-library/react-native'

import { createBackgroundWatch } from '../../../dev/standIns/backgroundWatch'
import { createNotifier } from '../../../dev/standIns/notifier'
import { press, waitUntilGone } from '../../../dev/testing/app'
import { openBeaconAs } from '../../../dev/testing/app/scenes'

const WARNING = /You will not be told of control zone alerts/

async function openWithPushAloneForZone(services) {
  const { beacon, referent } = await openBeaconAs('referent', { services })
  await referent.put(`${beacon.path}/channel-prefs`, [
    { alertType: 'zone', email: false, sms: false }
  ])
  await press('People')
  await press(/Notification channels/)
  await screen.findAllByRole('switch')
}

describe('Notification channels', () => {
  it('saves a switch at once', async () => {
    await openWithPushAloneForZone()

    await press('Immobility alert, SMS', 'switch')

    expect(
      await screen.findByRole('switch', { name: 'Immobility alert, SMS', checked: false })
    ).toBeOnTheScreen()
  })

  it('warns when the last channel of a type is turned off', async () => {
    await openWithPushAloneForZone()
    expect(screen.queryByText(WARNING)).not.toBeOnTheScreen()

    await press('Control zone alert, Push', 'switch')

    expect(await screen.findByText(WARNING)).toBeOnTheScreen()
  })

  it('does not count push on an iPhone', async () => {
    await openWithPushAloneForZone({
      backgroundWatch: createBackgroundWatch({ isAvailable: false })
    })

    expect(screen.getByText(WARNING)).toBeOnTheScreen()
  })

  it('offers e-mail and SMS when notifications are refused', async () => {
    await openWithPushAloneForZone({ notifier: createNotifier({ isAllowed: false }) })

    await press('Turn on e-mail and SMS')

    await waitUntilGone(WARNING)
    expect(screen.getByRole('switch', { name: 'Control zone alert, SMS' })).toBeChecked()
  })
})
