import { Refusal } from '../rules/Refusal.js'

const BODY_PROBLEMS = {
  'entity.too.large': 'The request is too large',
  'entity.parse.failed': 'The request is not valid JSON'
}

export function refuseUnknownRoute() {
  throw new Refusal(404, 'Unknown route')
}

export function answerError(log) {
  return (error, request, response, next) => {
    if (response.headersSent) return next(error)

    // The route's pattern, not its address, which holds ids and whatever a caller typed.
    const route = `${request.method} ${request.route?.path ?? '*'}`
    const refusal = asRefusal(error)
    if (refusal) {
      log.info({ route, status: refusal.status }, 'Request refused')
      response.status(refusal.status).json(refusal.body)
    } else {
      log.error({ route, err: error }, 'Request failed')
      response.status(500).json({ message: 'The server could not do this. Try again.' })
    }
  }
}

function asRefusal(error) {
  if (error instanceof Refusal) return error

  const isRefusedByExpress = error.status >= 400 && error.status < 500
  if (!isRefusedByExpress) return null
  return new Refusal(error.status, BODY_PROBLEMS[error.type] ?? 'The request cannot be read')
}
