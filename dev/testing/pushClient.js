import { once } from 'node:events'

import { WebSocket } from 'ws'

import { waitUntil } from './waitUntil.js'

/** A phone on the real push socket. It sorts what comes into `loud` and `silent`. */
export async function connectPhone(serverUrl, { token }, { confirms = true } = {}) {
  const socket = new WebSocket(`${serverUrl}/push`)
  const phone = { loud: [], silent: [], pongs: 0, pushToken: null, closeCode: null }
  const send = message => socket.send(JSON.stringify(message))

  socket.on('message', data => {
    const message = JSON.parse(data)
    if (message.token) phone.pushToken = message.token
    else if (message.pong) phone.pongs += 1
    else if (message.event === 'updated') phone.silent.push(message)
    else receiveLoud(message)
  })

  function receiveLoud(message) {
    // As on a real phone, a repeat that crossed its confirmation is not shown again.
    const isRepeat = phone.loud.some(({ deliveryId }) => deliveryId === message.deliveryId)
    if (!confirms || !isRepeat) phone.loud.push(message)
    if (confirms) send({ confirm: message.deliveryId })
  }

  socket.on('close', code => (phone.closeCode = code))
  await once(socket, 'open')
  socket.on('error', () => socket.terminate())
  send({ bearer: token })
  await waitUntil(() => phone.pushToken || phone.closeCode)

  return Object.assign(phone, { send, close: () => socket.terminate() })
}
