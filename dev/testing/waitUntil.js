import waitFor from 'p-wait-for'

export function waitUntil(condition) {
  return waitFor(async () => Boolean(await condition()), { interval: 5, timeout: 30000 })
}
