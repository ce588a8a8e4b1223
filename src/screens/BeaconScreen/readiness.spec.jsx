import { screen } from '@testing-library/react-native'

import { launchApp, press, server } from '../../../dev/testing/app'
import { openBeaconAs } from '../../../dev/testing/app/scenes'

async function launchWithBeacon(details) {
  const owner = server.addAccount()
  server.addBeacon({ owner, ...details })
  await launchApp(owner)
  await screen.findByText('Kite bracelet')
}

describe('before going out, Beacon detail', () => {
  it('says how many referents will be alerted', async () => {
    await openBeaconAs('wearer')

    expect(screen.getByText('1 referent will be alerted')).toBeOnTheScreen()
  })

  it('warns of a low battery', async () => {
    await openBeaconAs('wearer', { report: { batteryPct: 20 } })

    expect(screen.getByText(/^Low battery/)).toBeOnTheScreen()
  })

  it.each([/^Nobody will be alerted/, /^No wearer is named/])(
    'warns of a beacon without people: %s',
    async warning => {
      await launchWithBeacon()

      await press(/Kite bracelet/)

      expect(await screen.findByText(warning)).toBeOnTheScreen()
    }
  )

  it('tells an owner with no other role that they will not be alerted', async () => {
    await openBeaconAs('owner')

    expect(screen.getByText(/^You will not be alerted/)).toBeOnTheScreen()
  })
})

describe('on 7 January, a subscription', () => {
  it('with 31 days left shows no banner', async () => {
    await launchWithBeacon({ subscriptionEndsAt: '2027-02-07' })

    expect(screen.queryByText(/Subscription ends/)).not.toBeOnTheScreen()
  })

  it('with 30 days left shows a banner with the support contact', async () => {
    await launchWithBeacon({ subscriptionEndsAt: '2027-02-06' })

    expect(
      screen.getByText(/^Subscription ends in 30 days\..*support@example\.org/)
    ).toBeOnTheScreen()
  })

  it('still runs on its last day', async () => {
    await launchWithBeacon({ subscriptionEndsAt: '2027-01-07' })

    expect(screen.getByText('Subscription ends today.')).toBeOnTheScreen()
  })

  it('that ended yesterday marks the beacon "Not transmitting"', async () => {
    await launchWithBeacon({ subscriptionEndsAt: '2027-01-06' })

    expect(screen.getByText('Not transmitting')).toBeOnTheScreen()
  })
})
