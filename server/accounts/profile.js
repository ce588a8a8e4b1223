import { selectUser } from './queries.js'

export function readProfile({ db }, userId) {
  return selectUser(db, userId)
}
