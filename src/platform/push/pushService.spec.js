import { createAppState } from '../../../dev/standIns/appState'
import { createConnection } from '../../../dev/standIns/connection'
import { createManualClock } from '../../../dev/standIns/manualClock'
import { createNotifier } from '../../../dev/standIns/notifier'
import { SECOND_MS } from '../../../rules/time'
import { createPushService } from './pushService'

const ALERT = { deliveryId: 'd1', alertId: 'a1', beaconId: 'b1', type: 'manual', event: 'opened' }

const promisesSettled = () => new Promise(setImmediate)

/** The server's end of a socket. */
function createSocket() {
  const socket = { OPEN: 1, readyState: 0, sent: [], close: jest.fn() }
  return Object.assign(socket, {
    send: text => socket.sent.push(JSON.parse(text)),
    accept() {
      socket.readyState = socket.OPEN
      socket.onopen()
      return socket.push({ token: 't1' })
    },
    push(message) {
      socket.onmessage({ data: JSON.stringify(message) })
      return promisesSettled()
    }
  })
}

function register({ notifier = createNotifier(), appState = createAppState() } = {}) {
  const clock = createManualClock(0)
  const sockets = []
  const connection = createConnection()
  connection.openSocket = () => {
    sockets.push(createSocket())
    return sockets.at(-1)
  }
  const push = createPushService({
    apiUrl: 'https://vigie.test',
    appState,
    clock,
    connection,
    notifier
  })
  return { push, token: push.register('secret'), sockets, clock, connection, notifier }
}

describe('the PushService', () => {
  it('exchanges the session token for a push token', async () => {
    const { token, sockets } = register()

    await sockets[0].accept()

    expect(sockets[0].sent).toEqual([{ bearer: 'secret' }])
    expect(await token).toBe('t1')
  })

  it('raises a notification for an alert, and confirms it', async () => {
    const { sockets, notifier } = register()
    await sockets[0].accept()

    await sockets[0].push(ALERT)

    expect(notifier.shown).toEqual([ALERT])
    expect(sockets[0].sent).toContainEqual({ confirm: 'd1' })
  })

  it('rings once for a push that is repeated', async () => {
    const { sockets, notifier } = register()
    await sockets[0].accept()

    await sockets[0].push(ALERT)
    await sockets[0].push(ALERT)

    expect(notifier.shown).toHaveLength(1)
  })

  it('does not ring for a silent update', async () => {
    const { sockets, notifier } = register()
    await sockets[0].accept()

    await sockets[0].push({ alertId: 'a1', event: 'updated' })

    expect(notifier.shown).toEqual([])
  })

  it('does not confirm a push that the user could not see', async () => {
    const appState = { isInForeground: () => false }
    const { sockets } = register({ appState, notifier: createNotifier({ isAllowed: false }) })
    await sockets[0].accept()

    await sockets[0].push(ALERT)

    expect(sockets[0].sent).not.toContainEqual({ confirm: 'd1' })
  })

  it('waits 1 s, then 2 s, to reconnect', () => {
    const { sockets, clock } = register()
    sockets[0].onclose({ code: 1006 })
    clock.advance(SECOND_MS)
    sockets[1].onclose({ code: 1006 })

    clock.advance(SECOND_MS)
    expect(sockets).toHaveLength(2)
    clock.advance(SECOND_MS)
    expect(sockets).toHaveLength(3)
  })

  it('drops a socket that leaves a heartbeat unanswered', async () => {
    const { sockets, clock } = register()
    await sockets[0].accept()
    clock.advance(30 * SECOND_MS)
    expect(sockets[0].sent).toContainEqual({ ping: true })

    clock.advance(30 * SECOND_MS)

    expect(sockets[0].close).toHaveBeenCalled()
  })

  it('reconnects at once on a new network', () => {
    const { sockets, connection } = register()

    connection.setOnline(true)

    expect(sockets).toHaveLength(2)
  })

  it('does not reconnect once its session has ended', () => {
    const { sockets, clock } = register()

    sockets[0].onclose({ code: 4401 })
    clock.advance(60 * SECOND_MS)

    expect(sockets).toHaveLength(1)
  })

  it('reports once a tap that came before anyone listened', async () => {
    const { push, notifier } = register({ notifier: createNotifier({ launchTap: ALERT }) })
    const onOpen = jest.fn()
    notifier.tap(ALERT)

    push.onOpen(onOpen)
    await promisesSettled()

    expect(onOpen.mock.calls).toEqual([[ALERT]])
  })
})
