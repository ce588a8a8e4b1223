import { randomUUID } from 'node:crypto'

import pg from 'pg'

import { openDatabase } from '../server/db/database.js'
import { createLog } from '../server/log.js'

export const DEV_DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://127.0.0.1/vigie_dev'

const UNKNOWN_DATABASE = '3D000'

export async function createDatabaseIfMissing(url) {
  try {
    await runStatement(url, 'SELECT 1')
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE) throw error
    const name = decodeURIComponent(new URL(url).pathname.slice(1))
    await runStatement(siblingUrl(url, 'postgres'), `CREATE DATABASE ${pg.escapeIdentifier(name)}`)
  }
}

/** An empty database on the same PostgreSQL server as the development one. */
export async function createThrowawayDatabase() {
  const name = `vigie_test_${randomUUID().replaceAll('-', '')}`
  const adminUrl = siblingUrl(DEV_DATABASE_URL, 'postgres')
  await runStatement(adminUrl, `CREATE DATABASE ${name}`)

  return {
    url: siblingUrl(DEV_DATABASE_URL, name),
    drop: () => runStatement(adminUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`)
  }
}

function siblingUrl(url, databaseName) {
  const sibling = new URL(url)
  sibling.pathname = databaseName
  return sibling.href
}

async function runStatement(url, statement) {
  const db = openDatabase(url, createLog({ level: 'silent' }))
  try {
    await db.rows(statement)
  } finally {
    await db.close()
  }
}
