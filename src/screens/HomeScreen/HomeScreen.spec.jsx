import { FlashList } from '@shopify/flash-list'
import { screen } from '@testing-library/react-native'

import { launchApp, passTime, press, server, waitForAnswers } from '../../../dev/testing/app'
import { addCrew } from '../../../dev/testing/crew'
import { fixAt } from '../../../dev/testing/examples'
import { MINUTE_MS } from '../../../rules/time'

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

  it('does not render its list again for a poll with no news, or for a tick', async () => {
    const { beacon, wearer } = await addCrew(server)
    await beacon.report({ fixes: [fixAt('11:57')] })
    const phone = await launchApp(wearer)
    await screen.findByText('3 min ago')
    const { renderItem } = screen.UNSAFE_getByType(FlashList.type).props

    await passTime(MINUTE_MS)
    await waitForAnswers(phone)

    expect(screen.getByText('4 min ago')).toBeOnTheScreen()
    expect(screen.UNSAFE_getByType(FlashList.type).props.renderItem).toBe(renderItem)
  })

  it('speaks French on a French phone', async () => {
    const locale = { language: 'fr', country: 'FR', timeZone: 'Europe/Paris' }

    await launchApp(server.addAccount(), { locale })

    expect(await screen.findByText('Pas encore de balise')).toBeOnTheScreen()
  })
})
