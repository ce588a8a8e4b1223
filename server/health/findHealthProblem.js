import { hasOverdueJob } from '../db/jobQueue.js'

export async function findHealthProblem({ db, log }) {
  try {
    return (await hasOverdueJob(db)) ? 'A job has waited over a minute' : null
  } catch (error) {
    log.error({ err: error }, 'Health check failed')
    return 'The database is away'
  }
}
