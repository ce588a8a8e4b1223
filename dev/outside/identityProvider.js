import express from 'express'
import { OAuth2Issuer } from 'oauth2-mock-server'

import { listen } from '../listen.js'

const AUDIENCE = 'vigie-dev'

/** Stands in for Google and Apple: it signs an ID token with whatever claims it is asked for. */
export async function startIdentityProvider() {
  const issuer = new OAuth2Issuer()
  await issuer.keys.generate('RS256')

  function idTokenFor(claims) {
    return issuer.buildToken({
      scopesOrTransform: (header, payload) => Object.assign(payload, { aud: AUDIENCE }, claims)
    })
  }

  const app = express()
  app.get('/jwks', (request, response) => response.json({ keys: issuer.keys.toJSON() }))
  app.post('/id-token', express.json(), async (request, response) => {
    response.json({ idToken: await idTokenFor(request.body) })
  })

  const { url, stop } = await listen(app)
  issuer.url = url

  const settings = { issuers: [url], audiences: [AUDIENCE], jwksUrl: `${url}/jwks` }
  return { url, settings, idTokenFor, stop }
}
