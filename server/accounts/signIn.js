import { emailAddress, name } from '../../rules/inputs/text.js'
import { claimEmail, selectUser, upsertUser } from './queries.js'
import { openSession } from './sessions.js'

export async function signIn(context, credentials) {
  const { db } = context
  const identity = await context.checkIdentity(credentials)

  // What the provider leaves out, or gives in a form that we cannot use, the profile form asks for.
  const displayName = name.catch(null).parse(identity.name ?? credentials.name)
  const email = emailAddress.catch(null).parse(identity.confirmedEmail)

  const user = await upsertUser(db, { ...identity, displayName })
  if (email && !user.email) await claimEmail(db, { userId: user.id, email })

  return { token: await openSession(context, user.id), user: await selectUser(db, user.id) }
}
