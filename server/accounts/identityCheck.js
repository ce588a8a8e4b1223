import { hash } from 'node:crypto'

import { createRemoteJWKSet, errors, jwtVerify } from 'jose'

import { Refusal } from '../../rules/Refusal.js'

const NOT_ACCEPTED = 'The sign-in was not accepted'
const PROVIDER_FAULTS = [errors.JOSEError.code, errors.JWKSTimeout.code, errors.JWKSInvalid.code]

/** Returns a function that verifies a provider's ID token and tells whose it is. */
export function createIdentityCheck(providerSettings) {
  const providers = new Map()
  for (const [name, settings] of Object.entries(providerSettings)) {
    providers.set(name, { ...settings, keys: createRemoteJWKSet(new URL(settings.jwksUrl)) })
  }

  return async ({ provider, idToken, nonce }) => {
    if (!providers.has(provider)) throw new Refusal(400, 'Unknown sign-in provider')

    const claims = await verifyToken(idToken, providers.get(provider))
    if (!nonceMatches({ provider, nonce, claims })) throw new Refusal(401, NOT_ACCEPTED)

    // Apple sends email_verified as the text "true" or "false".
    const isConfirmed = String(claims.email_verified) === 'true'
    return {
      provider,
      subject: claims.sub,
      name: claims.name,
      confirmedEmail: isConfirmed ? claims.email : undefined
    }
  }
}

async function verifyToken(idToken, { keys, issuers, audiences }) {
  try {
    const { payload } = await jwtVerify(idToken, keys, {
      issuer: issuers,
      audience: audiences,
      requiredClaims: ['sub', 'exp']
    })
    return payload
  } catch (error) {
    // A provider that cannot be reached is a 5xx, so that the phone tries again.
    const isBadToken = error instanceof errors.JOSEError && !PROVIDER_FAULTS.includes(error.code)
    throw isBadToken ? new Refusal(401, NOT_ACCEPTED) : error
  }
}

function nonceMatches({ provider, nonce, claims }) {
  if (provider === 'apple') return claims.nonce === (nonce && hash('sha256', nonce))

  // Google's iOS library adds a nonce of its own, which the app never learns.
  return nonce === undefined || claims.nonce === nonce
}
