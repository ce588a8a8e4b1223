import compression from 'compression'
import express from 'express'
import helmet from 'helmet'

import { accountRoutes, requireSession, signInRoutes } from './accounts/routes.js'
import { alertRoutes } from './alerts/routes.js'
import { beaconRoutes } from './beacons/routes.js'
import { deliveryRoutes } from './deliveries/routes.js'
import { answerError, refuseUnknownRoute } from './errors.js'
import { fixRoutes, ingestRoutes } from './fixes/routes.js'
import { healthRoutes } from './health/routes.js'
import { peopleRoutes } from './people/routes.js'
import { rescueRoutes } from './rescue/routes.js'

export function createApp(context) {
  const app = express()
  app.disable('etag')
  app.disable('x-powered-by')
  app.use(forbidCaching)

  // Beacons pay for every byte, so their replies go without the headers meant for browsers.
  app.use(ingestRoutes(context))

  app.use(helmet(), compression(), express.json({ limit: '64kb' }))
  app.use(healthRoutes(context))
  app.use(signInRoutes(context))

  app.use(requireSession(context))
  app.use(accountRoutes(context))
  app.use(beaconRoutes(context))
  app.use(peopleRoutes(context))
  app.use(fixRoutes(context))
  app.use(alertRoutes(context))
  app.use(deliveryRoutes(context))
  app.use(rescueRoutes(context))

  app.use(refuseUnknownRoute)
  app.use(answerError(context.log))
  return app
}

// Otherwise the phone's HTTP cache would keep positions after a sign-out.
function forbidCaching(request, response, next) {
  response.set('Cache-Control', 'no-store')
  next()
}
