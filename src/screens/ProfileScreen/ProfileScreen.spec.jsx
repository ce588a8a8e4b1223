import { screen } from '@testing-library/react-native'

import { launchApp, press, requestTo, server, type, waitUntilGone } from '../../../dev/testing/app'
import { addCrew } from '../../../dev/testing/crew'

const SIGN_IN_SCREEN = /Keep watch over/

async function openProfile(account = server.addAccount(), services) {
  const phone = await launchApp(account, services)
  await press('Profile')
  return { account, phone }
}

describe('Profile', () => {
  it('saves the gear note', async () => {
    const { account } = await openProfile()

    await type('Your gear (optional)', 'Blue sail')
    await press('Save')

    await screen.findByText('Saved')
    expect((await account.get('/me')).body.gearNote).toBe('Blue sail')
  })

  it('asks before leaving with unsaved changes', async () => {
    await openProfile()
    await type('Name', 'Samuel')

    await press('Back')

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen()
  })

  it('asks for the code mailed to a new address until it is given', async () => {
    const { account } = await openProfile()
    server.answer('POST /me/email-confirmation', 200, { ...account, email: 'new@example.org' })
    await type('E-mail', 'new@example.org')
    await press('Save')

    await press(/Enter the code sent to new@example\.org/)
    await type('Code', '123456')
    await press('Confirm')

    expect(await requestTo('POST /me/email-confirmation')).toEqual({ code: '123456' })
    await waitUntilGone(/Enter the code sent/)
  })

  it('sends the bytes of the photo that was picked', async () => {
    await openProfile(server.addAccount(), { photoPicker: { pick: async () => '/9j/' } })

    await press('Add a photo')

    expect([...(await requestTo('PUT /me/photo'))]).toEqual([0xff, 0xd8, 0xff])
  })

  it('signs out even while offline', async () => {
    const { phone } = await openProfile()
    await press('Sign out')
    phone.connection.setOnline(false)

    await press('Sign out')

    await screen.findByText(SIGN_IN_SCREEN)
    expect(await phone.keychain.read()).toBeNull()
  })

  it('tells an owner which beacons to transfer or unlink before deleting', async () => {
    const { owner } = await addCrew(server)
    await openProfile(owner)

    await press('Delete account')

    expect(await screen.findByText(/First transfer or unlink.*Kite bracelet/)).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled()
  })

  it('returns to sign-in once the account is deleted', async () => {
    await openProfile()
    server.answer('DELETE /me', 204)

    await press('Delete account')
    await press('Delete')

    expect(await screen.findByText(SIGN_IN_SCREEN)).toBeOnTheScreen()
  })
})
