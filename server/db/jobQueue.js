import PgBoss from 'pg-boss'

import { sendSignal } from './signals.js'
import { startWorker } from './worker.js'

const SET_UP_LOCK = 196112

const QUEUE_POLICY = {
  retryDelay: 5,
  retryLimit: 10_000_000,
  // A killed process's jobs go to another after this long, so gateway timeouts must be shorter.
  expireInSeconds: 15,
  retentionMinutes: 365 * 24 * 60
}

/** The outbox. A job runs at least once, and again every 5 s for as long as its handler throws. */
export async function openJobQueue({ db, signals, log }, queueNames) {
  const boss = new PgBoss({ db: forBoss(db), schedule: false, maintenanceIntervalSeconds: 1 })
  boss.on('error', error => log.error({ err: error }, 'Job queue upkeep failed'))

  // Processes that start together would deadlock while they create the same queues.
  await db.transaction(async turn => {
    await turn.rows('SELECT pg_advisory_xact_lock($1)', [SET_UP_LOCK])
    await boss.start()
    for (const name of queueNames) await boss.createQueue(name, QUEUE_POLICY)
  })

  const workers = new Map()
  signals.on('jobs', names => names.forEach(name => workers.get(name)?.wake()))

  return {
    /** Queues `{ queue, data, delayMs }` jobs as part of the caller's transaction. */
    async add(transaction, jobs) {
      if (jobs.length === 0) return
      await boss.insert(jobs.map(toBossJob), { db: forBoss(transaction) })
      const dueQueues = new Set(jobs.filter(job => !job.delayMs).map(job => job.queue))
      if (dueQueues.size > 0) await sendSignal(transaction, 'jobs', [...dueQueues])
    },

    work(queue, handle) {
      workers.set(queue, startWorker({ boss, queue, handle, log }))
    },

    async stop() {
      await Promise.all([...workers.values()].map(worker => worker.stop()))
      await boss.stop({ graceful: false })
    }
  }
}

export async function hasOverdueJob(db) {
  const job = await db.row(
    `SELECT id
     FROM pgboss.job
     WHERE state < 'active' AND start_after < now() - interval '1 minute'
     LIMIT 1`
  )
  return job !== null
}

function toBossJob({ queue, data, delayMs = 0 }) {
  return { name: queue, data, startAfter: `${delayMs} milliseconds` }
}

function forBoss(db) {
  return { executeSql: db.query }
}
