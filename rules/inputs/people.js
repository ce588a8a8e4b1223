import { z } from 'zod'

import { ALERT_TYPES } from '../alerts.js'
import { emailAddress } from './text.js'

export const inviteInput = z
  .object({
    role: z.enum(['wearer', 'referent']),
    email: emailAddress.optional(),
    // Owners can name themselves before they have a confirmed address.
    isSelf: z.boolean().optional()
  })
  .refine(({ email, isSelf }) => email || isSelf, { path: ['email'], error: 'Missing email' })

export const channelPrefsInput = z
  .array(
    z.object({
      alertType: z.enum(ALERT_TYPES),
      email: z.boolean().optional(),
      sms: z.boolean().optional(),
      push: z.boolean().optional()
    })
  )
  .refine(
    prefs => new Set(prefs.map(pref => pref.alertType)).size === prefs.length,
    'Give each alert type once'
  )
