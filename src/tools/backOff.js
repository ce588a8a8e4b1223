import { SECOND_MS } from '../../rules/time'

const LONGEST_WAIT_MS = 30 * SECOND_MS

/** 1 s after the first failure, then 2 s, 4 s and so on, up to 30 s. */
export function backOffMs(failures) {
  return Math.min(SECOND_MS * 2 ** (failures - 1), LONGEST_WAIT_MS)
}

export function backOff(clock, failures) {
  return new Promise(resolve => clock.after(backOffMs(failures), resolve))
}

/** Calls `task` again, with back-off, for as long as it throws. */
export async function untilItWorks(clock, task) {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await task()
    } catch {
      await backOff(clock, attempt)
    }
  }
}
