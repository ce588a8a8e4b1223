import path from 'node:path'

import { runner } from 'node-pg-migrate'

export async function migrate(databaseUrl) {
  await runner({
    databaseUrl,
    dir: path.join(import.meta.dirname, 'migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    // Server processes that start together take turns.
    advisoryLockMode: 'wait',
    log: () => {}
  })
}
