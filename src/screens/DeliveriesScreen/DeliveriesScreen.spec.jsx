import { screen } from '@testing-library/react-native'

import { passTime, press, server } from '../../../dev/testing/app'
import { openAlertAs } from '../../../dev/testing/app/scenes'
import { SECOND_MS } from '../../../rules/time'

async function openAlertWithStatuses(statusByChannel) {
  const { referent, alertPath } = await openAlertAs('referent')
  const { body } = await referent.get(alertPath)
  const deliveries = Object.entries(statusByChannel).map(([channel, status]) => ({
    userId: referent.id,
    occasion: 'opened',
    channel,
    status
  }))
  server.answer(`GET ${alertPath}`, 200, { ...body, deliveries })
  await passTime(30 * SECOND_MS)
}

describe('who was reached', () => {
  it('is listed by referent and channel', async () => {
    await openAlertWithStatuses({ email: 'failed', sms: 'sent', push: 'delivered' })

    await press(/Sent to 1 referent/)

    const statuses = await screen.findAllByText(/^(Failed|Sent|Delivered)$/)
    expect(statuses.map(text => text.props.children)).toEqual(['Failed', 'Sent', 'Delivered'])
  })

  it('counts nobody while every message is still on its way', async () => {
    await openAlertWithStatuses({ email: 'sending', sms: 'sending', push: 'sending' })

    expect(await screen.findByText('Still trying to reach the referents')).toBeOnTheScreen()
  })
})
