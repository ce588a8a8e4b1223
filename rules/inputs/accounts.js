import { z } from 'zod'

export const signInInput = z.object({
  provider: z.string(),
  idToken: z.string().min(1),
  nonce: z.string().optional()
})
