import { screen, waitFor } from '@testing-library/react-native'

import {
  happen,
  passTime,
  passTimeUntil,
  press,
  relaunchApp,
  server,
  waitForAnswers
} from '../../../dev/testing/app'
import { openAlertAs } from '../../../dev/testing/app/scenes'
import { at } from '../../../dev/testing/examples'
import { SECOND_MS } from '../../../rules/time'

const WAITING = /waiting on this phone/
const RECEIVED = 'Vigie has the alert file and is passing it on.'

function queuedKeys(phone) {
  return Object.keys(phone.storage.items).filter(key => key.startsWith('handoff'))
}

async function callOffline() {
  const scene = await openAlertAs('referent')
  await happen(() => scene.phone.connection.setOnline(false))
  await press(/Call sea rescue/)
  return scene
}

async function callAndGet(status, body = {}) {
  const scene = await openAlertAs('referent')
  server.answer(scene.handoffRoute, status, body)
  await press(/Call sea rescue/)
  await waitForAnswers(scene.phone)
  server.restore(scene.handoffRoute)
  return scene
}

describe('a handoff', () => {
  it('waits on the phone while offline, and says so', async () => {
    await callOffline()

    expect(screen.getByText(WAITING)).toBeOnTheScreen()
  })

  it('makes one entry for repeated taps, which each dial', async () => {
    const { phone } = await callOffline()

    await press(/Call sea rescue/)

    expect(queuedKeys(phone)).toHaveLength(1)
    expect(phone.dialer.openedNumbers).toEqual(['196', '196'])
  })

  it('leaves the queue once the server has it', async () => {
    const { phone } = await openAlertAs('referent')

    await press(/Call sea rescue/)

    await screen.findByText(RECEIVED)
    expect(queuedKeys(phone)).toEqual([])
  })

  it('is sent when the network returns', async () => {
    const { phone } = await callOffline()

    await happen(() => phone.connection.setOnline(true))

    expect(await screen.findByText(RECEIVED)).toBeOnTheScreen()
  })

  it('is sent on return to the foreground', async () => {
    const { phone } = await callAndGet(503)

    await happen(phone.appState.returnToForeground)

    expect(await screen.findByText(RECEIVED)).toBeOnTheScreen()
  })

  it.each([500, 408, 429])('is sent again after a %i', async status => {
    await callAndGet(status)

    await passTime(SECOND_MS)

    expect(await screen.findByText(RECEIVED)).toBeOnTheScreen()
  })

  it('is sent again when the server hangs for 3 s', async () => {
    const { phone, handoffRoute } = await openAlertAs('referent')
    server.hang(handoffRoute)
    await press(/Call sea rescue/)
    await waitFor(() => expect(server.requestsTo(handoffRoute)).toHaveLength(1))
    server.restore(handoffRoute)

    await passTime(3 * SECOND_MS)
    await waitForAnswers(phone)
    await passTime(SECOND_MS)

    expect(await screen.findByText(RECEIVED)).toBeOnTheScreen()
  })

  it('is shown as refused, and dropped, at a final 4xx', async () => {
    const { phone } = await callAndGet(404, { message: 'Alert not found' })

    expect(await screen.findByText(/was refused.*Alert not found/)).toBeOnTheScreen()
    expect(queuedKeys(phone)).toEqual([])
  })

  it('is sent at the next launch when the app is killed right after the tap', async () => {
    const { phone, referent, alertPath } = await callAndGet(503)
    server.clock.set(at('12:10'))

    await relaunchApp(phone)

    await waitFor(() => expect(queuedKeys(phone)).toEqual([]))
    const { body } = await referent.get(alertPath)
    expect(body.handoff.callers).toMatchObject([{ handoffAt: '2027-01-07T12:00:00.000Z' }])
  })

  it('outlives a 401, and is sent when the same account is back', async () => {
    const { phone, referent, handoffRoute } = await callAndGet(401)
    await screen.findByText(/Keep watch over/)

    await phone.keychain.write({ userId: referent.id, token: referent.token })
    await relaunchApp(phone)

    await waitFor(() => expect(server.requestsTo(handoffRoute)).toHaveLength(2))
  })

  it('is not sent by another account on the same phone', async () => {
    const { phone, owner, handoffRoute } = await callAndGet(503)

    await phone.keychain.write({ userId: owner.id, token: owner.token })
    await relaunchApp(phone)

    await waitForAnswers(phone)
    expect(server.requestsTo(handoffRoute)).toHaveLength(1)
  })

  it('is sent once storage that threw at launch can be read', async () => {
    const { phone, handoffRoute } = await callAndGet(503)
    jest.spyOn(phone.storage, 'getAllKeys').mockRejectedValueOnce(new Error('Disk is busy'))
    await relaunchApp(phone)
    expect(queuedKeys(phone)).toHaveLength(1)

    await passTimeUntil(() => expect(server.requestsTo(handoffRoute).length).toBeGreaterThan(1))
  })

  it('leaves the stored queue as it is while storage is slow to read', async () => {
    const { phone, beacon } = await callAndGet(503)
    const second = await beacon.lieStill()
    server.hang(`POST /alerts/${second.id}/rescue-handoff`)
    phone.storage.getAllKeys = () => new Promise(() => {})
    await relaunchApp(phone)
    await screen.findByText(/^Immobility alert/)
    await happen(() => phone.push.tap({ alertId: second.id, beaconId: beacon.id }))

    await press(/Call sea rescue/)

    expect(queuedKeys(phone)).toHaveLength(2)
  })

  it('is still sent when the queue cannot be written', async () => {
    jest.spyOn(console, 'warn').mockImplementation()
    const { phone } = await openAlertAs('referent')
    jest.spyOn(phone.storage, 'setItem').mockRejectedValueOnce(new Error('Disk is full'))

    await press(/Call sea rescue/)

    expect(await screen.findByText(RECEIVED)).toBeOnTheScreen()
  })
})
