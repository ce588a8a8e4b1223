import { NEWCOMER, SAMPLE_ACCOUNTS } from '../samples/accounts'
import { choose } from './Chooser'

/** Sign-in providers that offer the sample accounts, with tokens from the stand-in identity provider. */
export function createTestLogins(identityUrl) {
  const accounts = [...Object.values(SAMPLE_ACCOUNTS), NEWCOMER]
  const options = accounts.map(value => ({ label: value.displayName, hint: value.hint, value }))

  async function signIn() {
    const account = await choose('Test logins', options)
    if (!account) return null

    const { subject, displayName, email } = account
    const response = await fetch(`${identityUrl}/id-token`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ sub: subject, name: displayName, email, email_verified: true })
    })

    // The samples are Google accounts, whichever button led here.
    return { provider: 'google', ...(await response.json()) }
  }

  return { google: signIn, apple: signIn }
}
