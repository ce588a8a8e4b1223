import pino from 'pino'

export function createLog({ level = 'info', destination } = {}) {
  return pino({ level, serializers: { err: describeError } }, destination)
}

// Errors from pg carry the failing row, positions and phone numbers included, in other properties.
function describeError({ name, code, stack }) {
  return { name, code, stack }
}
