import { z } from 'zod'

import { CLOSE_REASONS } from '../alerts.js'

export const closeInput = z.object({ reason: z.enum(CLOSE_REASONS) })
