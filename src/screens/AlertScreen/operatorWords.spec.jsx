import { screen } from '@testing-library/react-native'

import { happen, passTime, press, server } from '../../../dev/testing/app'
import { openAlertAs } from '../../../dev/testing/app/scenes'
import { at, fixAt, NOON, northOfCentre, ZONE_CENTRE } from '../../../dev/testing/examples'
import { SECOND_MS } from '../../../rules/time'

describe('the words for the operator', () => {
  it('say who, what, when, where and what to look for, even offline', async () => {
    const { phone } = await openAlertAs('referent')
    await happen(() => phone.connection.setOnline(false))

    await press('Call 112')

    expect(screen.getByText('Léa Martin raised a manual alert at sea at 13:00.')).toBeOnTheScreen()
    expect(screen.getByText('Last position, at 12:57 (3 min ago):')).toBeOnTheScreen()
    expect(screen.getByText('47° 31.284′ N 003° 02.917′ W')).toBeOnTheScreen()
    expect(screen.getByText('Look for: Red kite')).toBeOnTheScreen()
  })

  it('give speed and heading', async () => {
    const alarm = { type: 'manual', number: 1, at: at('11:50') }
    const fixes = [fixAt('11:54', ZONE_CENTRE), fixAt('12:00', northOfCentre(260))]
    await openAlertAs('referent', { report: { alarm, fixes } })

    await press('Call 112')

    expect(screen.getByText('Moving north (000°), 1.4 knots.')).toBeOnTheScreen()
  })

  it('say plainly that a position is old', async () => {
    await openAlertAs('referent', { report: { fixes: [fixAt('11:15')] } })

    await press('Call 112')

    expect(
      screen.getByText('This position is old. It dates from 12:15 (45 min ago).')
    ).toBeOnTheScreen()
  })

  it('say plainly that there is no position', async () => {
    await openAlertAs('referent', { report: { fixes: [] } })

    await press('Call 112')

    expect(screen.getByText(/^The position is unknown/)).toBeOnTheScreen()
  })

  it('follow the position', async () => {
    const { beacon } = await openAlertAs('referent')
    await press('Call 112')
    await beacon.report({ fixes: [fixAt('12:00', { lat: 47.6 })] })

    await passTime(30 * SECOND_MS)

    expect(await screen.findByText(/^47° 36\.000′ N/)).toBeOnTheScreen()
  })
})

describe('the Alert screen', () => {
  it('shows who has already pressed "Call sea rescue"', async () => {
    const { owner, alertPath } = await openAlertAs('referent')
    await owner.post(`${alertPath}/rescue-handoff`, { handoffAt: NOON })

    await passTime(30 * SECOND_MS)

    expect(await screen.findByText(/pressed by Yann Guillou at 13:00/)).toBeOnTheScreen()
  })

  it('says when the rescue centre has the alert file', async () => {
    const { owner, alertPath } = await openAlertAs('owner')
    const { body } = await owner.post(`${alertPath}/rescue-handoff`, { handoffAt: NOON })
    const handoff = { ...body.handoff, status: 'delivered', deliveredAt: NOON }
    server.answer(`GET ${alertPath}`, 200, { ...body, handoff })

    await passTime(30 * SECOND_MS)

    expect(await screen.findByText('The rescue centre has the alert file.')).toBeOnTheScreen()
  })

  it('shares the position as text, with its date', async () => {
    const { phone } = await openAlertAs('referent')

    await press('Share the position')

    expect(phone.sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining(
        'Léa Martin, position at 12:57 on 7 Jan:\n47° 31.284′ N 003° 02.917′ W'
      )
    )
  })
})
