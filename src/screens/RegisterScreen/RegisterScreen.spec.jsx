import { screen } from '@testing-library/react-native'

import { launchApp, press, server, type } from '../../../dev/testing/app'

async function registerWith(number) {
  const account = server.addAccount({ phoneE164: null })
  await launchApp(account)
  await type('Mobile number', number)
  await press('Continue')
  return account
}

describe('Register', () => {
  it('takes a number as people type it, and leads to Home', async () => {
    const account = await registerWith('06 12 34 56 78')

    await screen.findByText('No beacon yet')
    expect((await account.get('/me')).body.phoneE164).toBe('+33612345678')
  })

  it('names the problem with a number', async () => {
    await registerWith('06 12 34')

    expect(await screen.findByText('This number is too short')).toBeOnTheScreen()
  })
})
