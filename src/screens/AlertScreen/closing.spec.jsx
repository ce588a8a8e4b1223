import { screen } from '@testing-library/react-native'

import { launchApp, press, server } from '../../../dev/testing/app'
import { addCrew } from '../../../dev/testing/crew'
import { fixAt, northOfCentre, ZONE_OF_500_M } from '../../../dev/testing/examples'

describe('closing an alert', () => {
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
