import { screen } from '@testing-library/react-native'

import { launchApp, press, server } from '../../../dev/testing/app'
import { addCrew } from '../../../dev/testing/crew'
import { fixAt } from '../../../dev/testing/examples'

describe('Home', () => {
  it('acceptance check 1: a new account sees "No beacon yet" with both buttons', async () => {
    await launchApp(server.addAccount())

    expect(await screen.findByText('No beacon yet')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Add a beacon' })).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Waiting for an invitation' })).toBeOnTheScreen()
  })

  it('shows role, state, battery, last fix and subscription on a card', async () => {
    const { beacon, referent } = await addCrew(server)
    await beacon.report({ batteryPct: 91, fixes: [fixAt('11:57')] })

    await launchApp(referent)

    expect(await screen.findByRole('button', { name: /Kite bracelet/ })).toHaveTextContent(
      /On.*Referent · Worn by Léa.*91%.*3 min ago.*Until 7 Jan 2028/
    )
  })

  it('pins a beacon in alert above the others', async () => {
    const owner = server.addAccount()
    server.addBeacon({ owner, name: 'Dinghy' })
    await server.addBeacon({ owner, name: 'Paddle' }).press()

    await launchApp(owner)

    const [firstCard] = await screen.findAllByRole('button', { name: /Dinghy|Paddle/ })
    expect(firstCard).toHaveTextContent(/Paddle/)
  })

  it('opens the Alert screen from a pinned card', async () => {
    const { beacon, referent } = await addCrew(server)
    await beacon.press()
    await launchApp(referent)

    await press(/Kite bracelet/)

    expect(await screen.findByRole('heading', { name: 'Manual alert' })).toBeOnTheScreen()
  })

  it('speaks French on a French phone', async () => {
    const locale = { language: 'fr', country: 'FR', timeZone: 'Europe/Paris' }

    await launchApp(server.addAccount(), { locale })

    expect(await screen.findByText('Pas encore de balise')).toBeOnTheScreen()
  })
})
