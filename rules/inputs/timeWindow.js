import { z } from 'zod'

import { Refusal } from '../Refusal.js'
import { DAY_MS } from '../time.js'
import { parseInput } from './parseInput.js'

const LONGEST_WINDOW_MS = 31 * DAY_MS

export const isoTime = z.iso.datetime({ offset: true }).transform(text => new Date(text))

const windowInput = z.object({ since: isoTime.optional(), until: isoTime.optional() })

/** Without `until` the window has no end, because a beacon's clock may run slightly ahead. */
export function parseTimeWindow(query, now) {
  const { since = new Date(now - DAY_MS), until = null } = parseInput(windowInput, query)
  if (until !== null && until < since) throw new Refusal(400, 'The period ends before it starts')
  if ((until ?? now) - since > LONGEST_WINDOW_MS) {
    throw new Refusal(400, 'Maximum 31 days at a time')
  }
  return { since, until }
}
