import { Router } from 'express'

import { findHealthProblem } from './findHealthProblem.js'

export function healthRoutes(context) {
  const router = Router()

  router.get('/health', async (request, response) => {
    const problem = await findHealthProblem(context)
    response.status(problem ? 503 : 200).json({ message: problem ?? 'OK' })
  })

  return router
}
