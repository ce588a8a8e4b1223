export const JOBS_AT_ONCE = 32
const TICK_MS = 500

/**
 * Runs one queue's jobs. pg-boss's own worker only polls, which would add up to half a second to
 * every alert; this one also wakes at a signal and when a slot frees up for a waiting job.
 */
export function startWorker({ boss, queue, handle, log }) {
  const running = new Set()
  let isStopping = false
  let mayHaveMore = false
  let wake

  async function attempt(job) {
    try {
      await handle(job.data)
      await boss.deleteJob(queue, job.id)
    } catch (error) {
      log.warn({ queue, jobId: job.id, err: error }, 'Job failed and will be retried')
      await boss.fail(queue, job.id)
    }
  }

  function start(job) {
    const task = attempt(job)
      .catch(error => log.error({ queue, jobId: job.id, err: error }, 'Job left to expire'))
      .finally(() => {
        running.delete(task)
        if (mayHaveMore) wake()
      })
    running.add(task)
  }

  async function takeJobs() {
    while (!isStopping) {
      // Made before the fetch, so that a wake-up during the fetch is not lost.
      const woken = new Promise(resolve => (wake = resolve))
      const batchSize = JOBS_AT_ONCE - running.size
      // While the database is away, pg-boss's fetch gives no jobs rather than an error.
      const jobs = batchSize > 0 ? await boss.fetch(queue, { batchSize, priority: false }) : []
      mayHaveMore = jobs.length === batchSize
      jobs.forEach(start)
      await woken
    }
  }

  const taking = takeJobs()
  const ticker = setInterval(() => wake(), TICK_MS)

  return {
    wake: () => wake(),
    async stop() {
      isStopping = true
      clearInterval(ticker)
      wake()
      await taking
      await Promise.all(running)
    }
  }
}
