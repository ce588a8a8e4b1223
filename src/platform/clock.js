/** `after` and `every` return a function that cancels them. */
export const clock = {
  now: () => Date.now(),

  after(delayMs, callback) {
    const timer = setTimeout(callback, delayMs)
    return () => clearTimeout(timer)
  },

  every(periodMs, callback) {
    const timer = setInterval(callback, periodMs)
    return () => clearInterval(timer)
  }
}
