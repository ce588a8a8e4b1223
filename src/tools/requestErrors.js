// A request's error has the HTTP `status` and the server's `message`, or neither if nothing came back.

export function isWorthRetrying(error) {
  return !error.status || error.status >= 500
}

/** What to tell the user about a failed request. Undefined when there is no error. */
export function describeError(t, error) {
  if (!error) return undefined
  if (!error.status) return t('errors.unreachable')
  if (error.status >= 500 || !error.message) return t('errors.server')
  return t(error.message, { ns: 'refusals', keySeparator: false, nsSeparator: false })
}
