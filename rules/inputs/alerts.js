import { z } from 'zod'

import { CLOSE_REASONS } from '../alerts.js'
import { isoTime } from './timeWindow.js'

export const closeInput = z.object({ reason: z.enum(CLOSE_REASONS) })

export const handoffInput = z.object({ handoffAt: isoTime })
