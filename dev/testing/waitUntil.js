import waitFor from 'p-wait-for'

export function waitUntil(condition, timeoutMs = 30000) {
  return waitFor(async () => Boolean(await condition()), { interval: 5, timeout: timeoutMs })
}
