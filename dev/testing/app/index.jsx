import {
  act,
  cleanupAsync,
  fireEvent,
  render,
  screen,
  waitFor
} from '@testing-library/react-native'

import App from '../../../src/App'
import { startFakeServer } from '../../fakeServer/fakeServer'
import { createTestPhone } from './phone'

/** A new fake server for each test. It is 13:00 in Paris. */
export let server

beforeEach(async () => {
  server = await startFakeServer()
})

afterEach(async () => {
  await cleanupAsync()
  await server.stop()
})

/** Starts the app, signed in when given an account. Resolves with the phone's services. */
export async function launchApp(account, changes) {
  const phone = createTestPhone(server, changes)
  if (account) await phone.keychain.write({ userId: account.id, token: account.token })
  await start(phone)
  return phone
}

/** Kills the app and starts it again on the same phone. */
export async function relaunchApp(phone) {
  await cleanupAsync()
  phone.clock.dropTimers()
  await start(phone)
}

/** Of several matches, presses the last: a dialog comes after the screen that it covers. */
export async function press(name, role = 'button') {
  const element = (await screen.findAllByRole(role, { name, disabled: false })).at(-1)
  await happen(() => {
    fireEvent.press(element)
  })
}

export async function type(label, text) {
  const input = await screen.findByLabelText(label)
  await happen(() => fireEvent.changeText(input, text))
}

/** Resolves with the body of the first request to the route, once there is one. */
export async function requestTo(route) {
  await waitFor(() => expect(server.requestsTo(route)).not.toEqual([]))
  return server.requestsTo(route)[0].body
}

/** Makes something happen outside the app, and lets the app react to it. */
export function happen(event) {
  return act(async () => {
    await event()
  })
}

export function passTime(durationMs) {
  return happen(() => server.clock.advance(durationMs))
}

/** Lets time pass a second at a time, through timeouts and back-offs, until `check` passes. */
export function passTimeUntil(check) {
  return waitFor(() => {
    server.clock.advance(1000)
    return check()
  })
}

export function waitUntilGone(text) {
  return waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen())
}

/** Waits until every request has its answer, so that none lands in the middle of the next step. */
export function waitForAnswers(phone) {
  return waitFor(() => expect(phone.connection.isQuiet()).toBe(true))
}

async function start(phone) {
  render(<App services={phone} />)
  await happen(() => {})
}
