import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto'

import { z } from 'zod'

const ALGORITHM = 'aes-256-gcm'
const NONCE_BYTES = 12
const TAG_BYTES = 16

/** A key as settings and the factory file write it. */
export const hexKey = z
  .string()
  .regex(/^[0-9a-f]{64}$/i, 'must be 64 hex digits')
  .transform(hex => Buffer.from(hex, 'hex'))

/** Returns the header, a nonce, the encrypted content and a tag that vouches for all three. */
export function seal({ key, content, header = Buffer.alloc(0), nonce = randomBytes(NONCE_BYTES) }) {
  const clearPart = Buffer.concat([header, nonce])
  const cipher = createCipheriv(ALGORITHM, key, nonce).setAAD(clearPart)
  return Buffer.concat([clearPart, cipher.update(content), cipher.final(), cipher.getAuthTag()])
}

/** Returns the content, or null when the bytes were altered or sealed under another key. */
export function unseal({ key, sealed, headerBytes = 0 }) {
  const contentStart = headerBytes + NONCE_BYTES
  if (sealed.length < contentStart + TAG_BYTES) return null

  const decipher = createDecipheriv(ALGORITHM, key, sealed.subarray(headerBytes, contentStart))
  decipher.setAAD(sealed.subarray(0, contentStart))
  decipher.setAuthTag(sealed.subarray(-TAG_BYTES))
  const content = decipher.update(sealed.subarray(contentStart, -TAG_BYTES))
  try {
    decipher.final()
    return content
  } catch {
    return null
  }
}
