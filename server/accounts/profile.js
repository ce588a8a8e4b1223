import { requestEmailChange } from './emailChange.js'
import { selectUser, updateUser } from './queries.js'

export function readProfile({ db }, userId) {
  return selectUser(db, userId)
}

export async function saveProfile(context, userId, { email, ...changes }) {
  // The address goes first, since it is the only part that can still be refused.
  if (email) {
    const user = await readProfile(context, userId)
    await requestEmailChange(context, { ...user, ...changes }, email)
  }
  await updateUser(context.db, userId, changes)
  return readProfile(context, userId)
}
