import { screen } from '@testing-library/react-native'

import { launchApp, press, requestTo, server, type } from '../../../dev/testing/app'
import { openBeaconAs } from '../../../dev/testing/app/scenes'
import { membershipPath } from '../../../dev/testing/crew'

async function openPeopleAs(role) {
  const scene = await openBeaconAs(role)
  await press('People')
  await screen.findByText('Referents · 1 of 3')
  return scene
}

async function inviteReferent(email) {
  await press(/Invite a referent/)
  await type('E-mail', email)
  await press('Invite')
}

describe('People', () => {
  it('acceptance check 3: refuses a fourth referent with "Maximum 3 referents"', async () => {
    const owner = server.addAccount()
    server.addBeacon({ owner, referents: [1, 2, 3].map(() => server.addAccount()) })
    await launchApp(owner)
    await press(/Kite bracelet/)
    await press('People')

    await inviteReferent(server.addAccount().email)

    expect(await screen.findByText('Maximum 3 referents')).toBeOnTheScreen()
  })

  it('acceptance check 4: shows "No account with this e-mail"', async () => {
    await openPeopleAs('owner')

    await inviteReferent('nobody@example.org')

    expect(await screen.findByText('No account with this e-mail')).toBeOnTheScreen()
  })

  it('lists someone as invited', async () => {
    await openPeopleAs('owner')

    await inviteReferent(server.addAccount().email)

    expect(await screen.findByText(/^Invited just now/)).toBeOnTheScreen()
  })

  it('gives a referent no way to invite or remove others', async () => {
    await openPeopleAs('referent')

    expect(screen.queryByRole('button', { name: /Invite|Remove|Unlink/ })).not.toBeOnTheScreen()
  })

  it('takes a referent who leaves back to Home', async () => {
    const scene = await openPeopleAs('referent')
    server.answer(`DELETE ${await membershipPath(scene, 'referent')}`, 204)

    await press('Leave this role')
    await press('Leave')

    expect(await screen.findByRole('heading', { name: 'Vigie' })).toBeOnTheScreen()
  })

  it('warns that removing the wearer erases the track', async () => {
    await openPeopleAs('owner')

    await press('Remove Léa Martin')

    expect(await screen.findByText(/positions and alerts will be erased/)).toBeOnTheScreen()
  })

  it('transfers the beacon to the chosen member', async () => {
    const { beacon, wearer } = await openPeopleAs('owner')

    await press('Transfer ownership')
    await press('Léa Martin', 'radio')
    await press('Transfer')

    expect(await requestTo(`POST ${beacon.path}/transfer`)).toEqual({ userId: wearer.id })
  })

  it('renames the beacon', async () => {
    const { beacon } = await openPeopleAs('owner')

    await press('Rename')
    await type('Beacon name', 'Wing')
    await press('Save')

    expect(await requestTo(`PATCH ${beacon.path}`)).toEqual({ name: 'Wing' })
  })

  it('says why the beacon cannot be unlinked', async () => {
    const { beacon } = await openPeopleAs('owner')
    server.answer(`DELETE ${beacon.path}`, 409, { message: 'Close the open alert first' })

    await press('Unlink the beacon')
    await press('Unlink')

    expect(await screen.findByText('Close the open alert first')).toBeOnTheScreen()
  })
})
