import { Refusal } from '../Refusal.js'

/** Returns the clean input, or refuses it with the first problem found. */
export function parseInput(schema, input = {}) {
  const result = schema.safeParse(input, { error: describeIssue })
  if (result.success) return result.data

  const [issue] = result.error.issues
  throw new Refusal(400, issue.message, { field: issue.path.at(-1) })
}

function describeIssue(issue) {
  const field = issue.path?.at(-1) ?? 'request body'
  return issue.input === undefined ? `Missing ${field}` : `Invalid ${field}`
}
