import { z } from 'zod'

export const linkInput = z.object({
  serial: z.string().trim().min(1, 'Enter the serial number'),
  code: z.string().trim().min(1, 'Enter the activation code')
})
