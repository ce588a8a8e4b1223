import { screen } from '@testing-library/react-native'

import { happen, launchApp, passTimeUntil, press, server } from '../../../dev/testing/app'
import { openAlertAs } from '../../../dev/testing/app/scenes'
import { addCrew } from '../../../dev/testing/crew'
import { fixAt } from '../../../dev/testing/examples'

describe('the Alert screen', () => {
  it('acceptance check 6: a push pins the card in red, and opens on the position', async () => {
    const { beacon, referent } = await addCrew(server, { shareMode: 'alertOnly' })
    const { push } = await launchApp(referent)
    await screen.findByText('Kite bracelet')
    const alert = await beacon.press({ fixes: [fixAt('11:59')] })
    const payload = { alertId: alert.id, type: 'manual', beaconId: beacon.id, event: 'opened' }

    await happen(() => push.receive(payload))
    const card = await screen.findByRole('button', { name: /Manual alert, just now/ })
    expect(card).toHaveStyle({ backgroundColor: '#BA1A1A' })

    await happen(() => push.tap(payload))
    expect(await screen.findByRole('heading', { name: 'Manual alert' })).toBeOnTheScreen()
    expect(screen.getByText('47° 31.284′ N 003° 02.917′ W')).toBeOnTheScreen()
  })

  it('says so when the position is unknown', async () => {
    await openAlertAs('referent', { report: { fixes: [] } })

    expect(screen.getByText('Position unknown.')).toBeOnTheScreen()
  })

  it('stops the notification from ringing', async () => {
    const { phone, alert } = await openAlertAs('referent')

    expect(phone.notifier.dismissed).toEqual([alert.id])
  })

  it('lets a referent acknowledge', async () => {
    await openAlertAs('referent')

    await press('Acknowledge')

    expect(await screen.findByText('Acknowledged by you at 13:00')).toBeOnTheScreen()
  })

  it('says so when acknowledging fails, and lets the referent try again', async () => {
    const { phone } = await openAlertAs('referent')
    await happen(() => phone.connection.setOnline(false))
    await press('Acknowledge')
    await passTimeUntil(() => screen.getByText(/Not acknowledged\. Vigie cannot be reached/))
    await happen(() => phone.connection.setOnline(true))

    await press('Acknowledge')

    expect(await screen.findByText(/Acknowledged by you/)).toBeOnTheScreen()
  })

  it('offers no Acknowledge to the wearer', async () => {
    await openAlertAs('wearer')

    expect(screen.queryByRole('button', { name: 'Acknowledge' })).not.toBeOnTheScreen()
  })

  it('lets the wearer close it as a false alarm', async () => {
    await openAlertAs('wearer')

    await press('Close alert…')
    await press('False alarm', 'radio')
    await press('Close alert')

    expect(await screen.findByText('Closed as a false alarm')).toBeOnTheScreen()
  })

  it('offers a referent no reason to close but "rescued"', async () => {
    await openAlertAs('referent')
    await press('Acknowledge')

    await press('Close alert…')

    expect(await screen.findByRole('radio', { name: 'The wearer was rescued' })).toBeOnTheScreen()
    expect(screen.queryByText('False alarm')).not.toBeOnTheScreen()
  })

  it('leads back to Beacon detail', async () => {
    await openAlertAs('referent')

    await press('Back')

    expect(await screen.findByText('Reports every')).toBeOnTheScreen()
  })
})
