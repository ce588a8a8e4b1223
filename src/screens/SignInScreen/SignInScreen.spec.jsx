import { screen } from '@testing-library/react-native'

import { launchApp, passTime, press, relaunchApp, server } from '../../../dev/testing/app'
import { SECOND_MS } from '../../../rules/time'

function launchWithGoogle(google) {
  return launchApp(null, { signInProviders: { google } })
}

function googleOfKnownAccount() {
  server.addAccount({ subject: 'claire' })
  return async () => ({ idToken: server.idTokenFor({ sub: 'claire' }) })
}

describe('Sign-in', () => {
  it('leads to Home', async () => {
    await launchWithGoogle(googleOfKnownAccount())

    await press('Continue with Google')

    expect(await screen.findByText('No beacon yet')).toBeOnTheScreen()
  })

  it('lasts through a restart', async () => {
    const phone = await launchWithGoogle(googleOfKnownAccount())
    await press('Continue with Google')
    await screen.findByText('No beacon yet')

    await relaunchApp(phone)

    expect(await screen.findByText('No beacon yet')).toBeOnTheScreen()
  })

  it('lasts through a keychain that throws at launch', async () => {
    const phone = await launchApp(server.addAccount())
    jest.spyOn(phone.keychain, 'read').mockRejectedValueOnce(new Error('The phone is locked'))
    await relaunchApp(phone)

    await passTime(SECOND_MS)

    expect(await screen.findByText('No beacon yet')).toBeOnTheScreen()
  })

  it('shows why the server refused', async () => {
    await launchWithGoogle(async () => ({ idToken: 'made-up' }))

    await press('Continue with Google')

    expect(await screen.findByText('The sign-in was not accepted')).toBeOnTheScreen()
  })

  it('says so when the provider fails', async () => {
    await launchWithGoogle(() => Promise.reject(new Error('No Play services')))

    await press('Continue with Google')

    expect(await screen.findByText(/did not go through/)).toBeOnTheScreen()
  })

  it('sends nothing when the user cancels', async () => {
    await launchWithGoogle(async () => null)

    await press('Continue with Google')

    expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeEnabled()
    expect(server.requests).toEqual([])
  })

  it('can call for rescue without an account', async () => {
    const { dialer } = await launchApp(null)

    await press('Call 196')
    await press('Call 112')

    expect(dialer.openedNumbers).toEqual(['196', '112'])
  })
})
