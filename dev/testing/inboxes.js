import assert from 'node:assert/strict'
import { afterEach } from 'node:test'

import { connectPhone } from './pushClient.js'
import { waitUntil } from './waitUntil.js'

/**
 * Watches every channel for a spec file. A test takes the messages that it expects, and fails at
 * its end if any other has gone out.
 */
export function watchInboxes(server) {
  const { mail, sms } = server.outside
  let watched = []

  /** Adds an account whose phone is on the push socket. */
  async function addPerson(displayName) {
    const account = await server.addAccount({ displayName })
    const phone = await connectPhone(server.url, account)
    watched.push({ account, phone, takenPushes: 0 })
    return { ...account, phone }
  }

  function hasUnconfirmedPush() {
    return server.context.db.row(
      `SELECT id
       FROM deliveries
       WHERE channel = 'push' AND status = 'sending' AND user_id = ANY ($1)`,
      [watched.map(({ account }) => account.id)]
    )
  }

  function nameAt(address) {
    const found = watched.find(({ account }) =>
      [account.email, account.phoneE164].includes(address)
    )
    return found?.account.displayName ?? address
  }

  function takePushes(person) {
    const pushes = person.phone.loud.slice(person.takenPushes)
    person.takenPushes += pushes.length
    return pushes.map(push => ({ ...push, route: `push to ${person.account.displayName}` }))
  }

  /** Checks that exactly these, such as 'sms to Claire', have gone out, and returns them in that order. */
  async function expectMessages(...routes) {
    await server.settle()
    await waitUntil(async () => !(await hasUnconfirmedPush()))
    const messages = [
      ...mail.take().map(message => ({ ...message, route: `email to ${nameAt(message.to)}` })),
      ...sms.take().map(message => ({ ...message, route: `sms to ${nameAt(message.to)}` })),
      ...watched.flatMap(takePushes)
    ]

    assert.deepEqual(messages.map(({ route }) => route).sort(), routes.toSorted())
    return routes.map(route => messages.find(message => message.route === route))
  }

  afterEach(async () => {
    try {
      await expectMessages()
    } finally {
      for (const { phone } of watched) phone.close()
      watched = []
    }
  })

  /** Léa wears the beacon and Claire is its referent. */
  async function addPair(settings) {
    const lea = await addPerson('Léa')
    const claire = await addPerson('Claire')
    const beacon = await server.addBeacon({
      owner: lea,
      wearer: lea,
      referents: [claire],
      settings
    })
    return { lea, claire, beacon }
  }

  return { addPerson, addPair, expectMessages }
}

export function everyChannelTo(...names) {
  return names.flatMap(name => [`sms to ${name}`, `email to ${name}`, `push to ${name}`])
}
