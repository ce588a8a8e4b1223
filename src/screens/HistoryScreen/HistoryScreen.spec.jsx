import { FlashList } from '@shopify/flash-list'
import { screen } from '@testing-library/react-native'

import { passTime, press, server, waitForAnswers } from '../../../dev/testing/app'
import { openAlertAs, openBeaconAs } from '../../../dev/testing/app/scenes'
import { fixAt, fixDated } from '../../../dev/testing/examples'
import { MINUTE_MS } from '../../../rules/time'

async function openHistoryAs(role, report) {
  await openBeaconAs(role, { report })
  await press('History')
}

async function listedTimes() {
  const times = await screen.findAllByText(/^\d\d:\d\d$/)
  return times.map(text => text.props.children)
}

describe('History', () => {
  it('lists the day, newest first', async () => {
    await openHistoryAs('wearer', {
      fixes: [fixDated('2027-01-06T22:59Z'), fixAt('10:00'), fixAt('11:00')]
    })

    expect(await listedTimes()).toEqual(['12:00', '11:00'])
  })

  it('goes back a day', async () => {
    await openHistoryAs('wearer', { fixes: [fixDated('2027-01-06T22:59Z'), fixAt('10:00')] })

    await press('Previous day')

    expect(await listedTimes()).toEqual(['23:59'])
  })

  it('covers all 25 hours of the day when the clocks go back', async () => {
    server.clock.set(new Date('2026-10-25T22:55Z'))
    const times = ['2026-10-24T21:50Z', '2026-10-24T22:10Z', '2026-10-25T22:50Z']

    await openHistoryAs('wearer', { fixes: times.map(fixDated) })

    expect(await listedTimes()).toEqual(['23:50', '00:10'])
  })

  it('says how late an SMS was', async () => {
    await openHistoryAs('wearer', { fixes: [fixAt('11:56')], transport: 'sms' })

    expect(await screen.findByText('SMS, received 4 min later · 62%')).toBeOnTheScreen()
  })

  it('shows a tapped entry on the map', async () => {
    await openHistoryAs('wearer', { fixes: [fixAt('10:00', { lat: 47.51 }), fixAt('11:00')] })

    await press(/11:00/)

    expect((await screen.findByTestId('map')).props.marker.lat).toBe(47.51)
  })

  it('lists alerts among the positions', async () => {
    await openAlertAs('wearer')
    await press('Back')

    await press('History')

    expect(await screen.findByRole('button', { name: /Manual alert/ })).toHaveTextContent(
      /13:00.*Still open/
    )
  })

  it('does not render its list again for a poll with no news, or for a tick', async () => {
    const { phone } = await openBeaconAs('wearer')
    await press('History')
    await listedTimes()
    const list = () => screen.UNSAFE_getAllByType(FlashList.type).at(-1).props
    const { renderItem } = list()

    await passTime(MINUTE_MS)
    await waitForAnswers(phone)

    expect(list().renderItem).toBe(renderItem)
  })

  it('lists no position to a referent who may not see them', async () => {
    await openHistoryAs('referent')

    expect(await screen.findByText('No alert on this day')).toBeOnTheScreen()
  })
})
