import { screen, waitFor } from '@testing-library/react-native'

import { launchApp, press, server } from '../../../dev/testing/app'
import { addCrew } from '../../../dev/testing/crew'

async function openInvitation() {
  const { owner, beacon } = await addCrew(server)
  const guest = server.addAccount()
  const { body } = await owner.post(`${beacon.path}/invites`, {
    email: guest.email,
    role: 'referent'
  })
  await launchApp(guest)
  await press('An invitation is waiting')
  return `/invites/${body.id}`
}

describe('Invitations', () => {
  it('shows the address to give to the owner', async () => {
    await launchApp(server.addAccount({ email: 'noa@example.org' }))

    await press('Waiting for an invitation')

    expect(await screen.findByText('noa@example.org')).toBeOnTheScreen()
  })

  it('says who asks for what', async () => {
    await openInvitation()

    expect(await screen.findByText('Yann Guillou asks you to be a referent.')).toBeOnTheScreen()
  })

  it('returns to Home once the only invitation is accepted', async () => {
    const path = await openInvitation()
    server.answer(`POST ${path}/accept`, 200, {})

    await press('Accept')

    expect(await screen.findByRole('heading', { name: 'Vigie' })).toBeOnTheScreen()
  })

  it('declines after asking', async () => {
    const path = await openInvitation()
    await press('Decline')
    await screen.findByText('Decline this invitation?')

    await press('Decline')

    await waitFor(() => expect(server.requestsTo(`POST ${path}/decline`)).toHaveLength(1))
  })
})
