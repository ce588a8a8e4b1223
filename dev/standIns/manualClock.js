/** A clock that stands still until a test moves it. */
export function createManualClock(startTime) {
  let now = Number(startTime)
  const timers = new Set()

  function addTimer(timer) {
    timers.add(timer)
    return () => timers.delete(timer)
  }

  return {
    now: () => now,
    after: (delayMs, callback) => addTimer({ dueAt: now + delayMs, callback }),
    every: (periodMs, callback) => addTimer({ dueAt: now + periodMs, periodMs, callback }),

    dropTimers: () => timers.clear(),

    /** Changes the time without running any timer, as happens to an app in the background. */
    set(time) {
      now = Number(time)
    },

    /** Moves on, and runs each timer that has come due once. */
    advance(durationMs) {
      now += durationMs
      for (const timer of [...timers].filter(({ dueAt }) => dueAt <= now)) {
        if (timer.periodMs) timer.dueAt = now + timer.periodMs
        else timers.delete(timer)
        timer.callback()
      }
    }
  }
}
