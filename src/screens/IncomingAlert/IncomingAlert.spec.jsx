import { screen } from '@testing-library/react-native'

import { createNotifier } from '../../../dev/standIns/notifier'
import { createFakePush } from '../../../dev/standIns/push'
import { happen, launchApp, press, server } from '../../../dev/testing/app'
import { openAlertAs, openBeaconAs } from '../../../dev/testing/app/scenes'
import { addCrew } from '../../../dev/testing/crew'
import { createPushService } from '../../platform/push/pushService'

const TITLE = 'Léa Martin: manual alert at 13:00'

function pushAbout(alert, event) {
  return { alertId: alert.id, beaconId: alert.beaconId, type: alert.type, event, title: TITLE }
}

async function receiveOnBeaconDetail() {
  const { phone, beacon } = await openBeaconAs('referent')
  const alert = await beacon.press()
  await happen(() => phone.push.receive(pushAbout(alert, 'opened')))
  return { phone, alert }
}

describe('an alert that arrives while the app is in front', () => {
  it('covers the screen and leads to the calls', async () => {
    await receiveOnBeaconDetail()
    expect(screen.getByRole('alert')).toHaveTextContent(TITLE)

    await press('Open the alert')

    expect(await screen.findByRole('button', { name: 'Call 112' })).toBeOnTheScreen()
  })

  it('goes away when the alert closes', async () => {
    const { phone, alert } = await receiveOnBeaconDetail()

    await happen(() => phone.push.receive(pushAbout(alert, 'closed')))

    expect(screen.queryByText(TITLE)).not.toBeOnTheScreen()
  })

  it('goes away when its notification is tapped', async () => {
    const { phone, alert } = await receiveOnBeaconDetail()

    await happen(() => phone.push.tap(pushAbout(alert, 'opened')))

    expect(screen.queryByText(TITLE)).not.toBeOnTheScreen()
  })

  it('does not cover the Alert screen of the same beacon', async () => {
    const { phone, alert } = await openAlertAs('referent')

    await happen(() => phone.push.receive(pushAbout(alert, 'reminder')))

    expect(screen.queryByText(TITLE)).not.toBeOnTheScreen()
  })
})

describe('an alert that arrives in the background', () => {
  it('covers the screen that the user comes back to', async () => {
    const { phone, beacon } = await openBeaconAs('referent')
    await press('Settings')
    await happen(phone.appState.goToBackground)
    const alert = await beacon.press()
    await happen(() => phone.push.receive(pushAbout(alert, 'opened')))

    await happen(phone.appState.returnToForeground)

    expect(screen.getByRole('alert')).toHaveTextContent(TITLE)
  })
})

describe('a notification that is tapped while the app is not running', () => {
  it('opens the Alert screen once, although the system reports the tap twice', async () => {
    const { beacon, referent } = await addCrew(server)
    const tap = pushAbout(await beacon.press(), 'opened')
    const notifier = createNotifier({ launchTap: tap })
    const push = { ...createFakePush(), onOpen: createPushService({ notifier }).onOpen }

    await launchApp(referent, { push })
    await screen.findByRole('heading', { name: 'Manual alert' })
    await happen(() => notifier.tap(tap))

    await press('Back')
    expect(await screen.findByText('Reports every')).toBeOnTheScreen()
  })
})
