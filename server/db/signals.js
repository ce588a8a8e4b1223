import { EventEmitter } from 'node:events'

import pg from 'pg'

import { SECOND_MS } from '../../rules/time.js'

// Signals reach every server process when their transaction commits. One can be missed while a
// connection is down, so they only ever speed up what a timer would do anyway.

const CHANNEL = 'vigie'
const RECONNECT_MS = SECOND_MS

export function sendSignal(db, topic, data) {
  return db.rows('SELECT pg_notify($1, $2)', [CHANNEL, JSON.stringify({ topic, data })])
}

export async function listenForSignals(databaseUrl, log) {
  const topics = new EventEmitter()
  let client
  let reconnection

  function reconnectSoon() {
    reconnection = setTimeout(connect, RECONNECT_MS)
  }

  function handleError(error) {
    log.warn({ err: error }, 'Not listening for signals')
    client.end()
  }

  async function connect() {
    client = new pg.Client({ connectionString: databaseUrl, keepAlive: true })
    client.on('error', handleError)
    client.once('end', reconnectSoon)
    client.on('notification', ({ payload }) => {
      const { topic, data } = JSON.parse(payload)
      topics.emit(topic, data)
    })

    try {
      await client.connect()
      await client.query(`LISTEN ${CHANNEL}`)
    } catch (error) {
      handleError(error)
    }
  }

  await connect()

  return {
    on: (topic, listener) => topics.on(topic, listener),
    async close() {
      clearTimeout(reconnection)
      client.off('end', reconnectSoon)
      await client.end()
    }
  }
}
