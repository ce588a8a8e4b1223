import { screen, waitFor } from '@testing-library/react-native'

import { createNotifier } from '../../../dev/standIns/notifier'
import { launchApp, press, requestTo, server } from '../../../dev/testing/app'
import { addCrew } from '../../../dev/testing/crew'

async function launchAs(role, services) {
  const crew = await addCrew(server)
  return launchApp(crew[role], services)
}

describe('push on this phone', () => {
  it('saves its token', async () => {
    await launchAs('referent')

    expect(await requestTo('PUT /me/push-token')).toEqual({
      token: 'fake-push-token',
      platform: 'android'
    })
  })

  it.each([
    ['referent', true],
    ['wearer', false]
  ])('keeps watch in the background for a %s: %s', async (role, isWatching) => {
    const { backgroundWatch } = await launchAs(role)

    await requestTo('PUT /me/push-token')

    expect(backgroundWatch.isWatching()).toBe(isWatching)
  })

  it('stops watching at sign-out', async () => {
    const { backgroundWatch } = await launchAs('referent')
    await requestTo('PUT /me/push-token')

    await press('Profile')
    await press('Sign out')
    await press('Sign out')

    await waitFor(() => expect(backgroundWatch.isWatching()).toBe(false))
  })

  it('withdraws its token, and says so on Home, when notifications are refused', async () => {
    await launchAs('referent', { notifier: createNotifier({ isAllowed: false }) })

    await requestTo('DELETE /me/push-token')

    expect(await screen.findByText(/Notifications are off/)).toBeOnTheScreen()
  })
})
