import { userInfo } from 'node:os'

import pg from 'pg'

import { SECOND_MS } from '../../rules/time.js'

const LIMITS = {
  connectionTimeoutMillis: 10 * SECOND_MS,
  query_timeout: 30 * SECOND_MS,
  // A process that vanishes without closing its connections must not keep a beacon locked.
  idle_in_transaction_session_timeout: 30 * SECOND_MS
}

// By default pg shifts a `date` by the time zone and gives a bigint as text. Ours all fit a number.
pg.types.setTypeParser(pg.types.builtins.DATE, String)
pg.types.setTypeParser(pg.types.builtins.INT8, Number)

// As in psql, an address without a user means the system account. pg alone only looks at $USER.
pg.defaults.user ??= userInfo().username

export function openDatabase(url, log) {
  const pool = new pg.Pool({ connectionString: url, ...LIMITS })

  // A cut connection emits an error, which would end the process if nothing listened.
  const logLoss = error => log.warn({ err: error }, 'Database connection lost')
  pool.on('error', logLoss)
  pool.on('connect', client => client.on('error', logLoss))

  return {
    ...queriesOn(pool),
    pool,
    transaction: work => runTransaction(pool, work),
    close: () => pool.end()
  }
}

/** Runs `work` with a context whose `db` is one transaction. */
export function inTransaction(context, work) {
  return context.db.transaction(db => work({ ...context, db }))
}

// A named statement is planned once per connection. Our SQL texts are constants, so these stay few.
// A text without values is left unnamed, because it may hold several statements.
const statementNames = new Map()

function statementName(text) {
  if (!statementNames.has(text)) statementNames.set(text, `statement${statementNames.size}`)
  return statementNames.get(text)
}

function queriesOn(connection) {
  function query(text, values) {
    return connection.query({ name: values && statementName(text), text, values })
  }

  async function rows(text, values) {
    const result = await query(text, values)
    return result.rows
  }

  async function row(text, values) {
    const [first = null] = await rows(text, values)
    return first
  }

  return { query, rows, row }
}

async function runTransaction(pool, work) {
  const client = await pool.connect()
  try {
    await client.query('BEGIN')
    const result = await work(queriesOn(client))
    await client.query('COMMIT')
    client.release()
    return result
  } catch (error) {
    // Releasing with an error closes the connection, which is in no state to be used again.
    await client.query('ROLLBACK').then(() => client.release(), client.release)
    throw error
  }
}
