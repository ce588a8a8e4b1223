import { screen } from '@testing-library/react-native'

import { launchApp, passTime, passTimeUntil, press, server } from '../../../dev/testing/app'
import { openAlertAs } from '../../../dev/testing/app/scenes'
import { addCrew } from '../../../dev/testing/crew'
import { fixAt, northOfCentre, ZONE_OF_500_M } from '../../../dev/testing/examples'
import { SECOND_MS } from '../../../rules/time'

describe('closing an alert', () => {
  it('turns the screen of a referent into a calm summary', async () => {
    const { wearer, alertPath } = await openAlertAs('referent')
    await wearer.post(`${alertPath}/close`, { reason: 'falseAlarm' })

    await passTime(30 * SECOND_MS)

    expect(await screen.findByText('By Léa Martin at 13:00')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: /Call sea rescue/ })).not.toBeOnTheScreen()
  })

  it('reminds the user to tell the rescue centre after a handoff', async () => {
    await openAlertAs('owner')
    await press(/Call sea rescue/)

    await press('Close alert…')

    expect(await screen.findByText(/Call 196 to tell them/)).toBeOnTheScreen()
  })

  it('names another alert that stays open', async () => {
    const { beacon } = await openAlertAs('wearer')
    await beacon.lieStill()
    await press('Close alert…')
    await press('False alarm', 'radio')

    await press('Close alert')

    await screen.findByText('Closed as a false alarm')
    expect(screen.getByRole('button', { name: /Still open: Immobility alert/ })).toBeOnTheScreen()
  })

  it('says so when it fails, and can be tried again', async () => {
    const { alertPath } = await openAlertAs('wearer')
    server.answer(`POST ${alertPath}/close`, 500, {})
    await press('Close alert…')
    await press('False alarm', 'radio')
    await press('Close alert')
    await passTimeUntil(() => screen.getByText(/The alert is still open/))
    server.restore(`POST ${alertPath}/close`)

    await press('Close alert')

    expect(await screen.findByText('Closed as a false alarm')).toBeOnTheScreen()
  })

  it('can turn off the zone that would open the next one', async () => {
    const { beacon, wearer } = await addCrew(server, ZONE_OF_500_M)
    await beacon.report({ fixes: [fixAt('11:58', northOfCentre(800))] })
    await launchApp(wearer)
    await press(/Kite bracelet/)
    await press('Close alert…')
    await press('False alarm', 'radio')

    await press('Turn the zone off', 'switch')
    await press('Close alert')

    await screen.findByText('Closed as a false alarm')
    expect((await beacon.seenBy(wearer)).settings.zoneEnabled).toBe(false)
  })
})
