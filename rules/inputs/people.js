import { z } from 'zod'

import { emailAddress } from './text.js'

export const inviteInput = z
  .object({
    role: z.enum(['wearer', 'referent']),
    email: emailAddress.optional(),
    // Owners can name themselves before they have a confirmed address.
    isSelf: z.boolean().optional()
  })
  .refine(({ email, isSelf }) => email || isSelf, { path: ['email'], error: 'Missing email' })
