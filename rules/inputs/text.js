import { z } from 'zod'

/** Text on one line, with single spaces and no control characters. */
export function lineOfText(maxLength) {
  return z
    .string()
    .transform(text =>
      text
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim()
        .normalize()
    )
    .refine(text => [...text].length <= maxLength, `Maximum ${maxLength} characters`)
}

export const name = lineOfText(80).refine(text => text !== '', 'Enter a name')

export const emailAddress = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('This is not an e-mail address').max(254))
