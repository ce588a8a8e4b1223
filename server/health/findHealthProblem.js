export async function findHealthProblem({ db, log }) {
  try {
    await db.rows('SELECT 1')
    return null
  } catch (error) {
    log.error({ err: error }, 'Health check failed')
    return 'The database is away'
  }
}
