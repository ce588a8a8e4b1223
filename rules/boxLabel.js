const LARGEST_BEACON_NUMBER = 2 ** 32 - 1

/** Serials and activation codes ignore case, spaces and every kind of dash. */
export function compactLabel(text) {
  return text.toUpperCase().replace(/[\s\u2010-\u2015\u2212-]/g, '')
}

/** `vg 104217` gives `{ serial: 'VG-104217', number: 104217 }`. Null when it is no serial. */
export function parseSerial(text) {
  const digits = compactLabel(text).match(/^VG(\d{1,10})$/)?.[1]
  if (!digits || Number(digits) > LARGEST_BEACON_NUMBER) return null
  return { serial: `VG-${digits}`, number: Number(digits) }
}

/** The `{ serial, code }` in the QR code on the box. Null for any other QR code. */
export function parseBoxQrCode(text) {
  // React Native's URL cannot parse a custom scheme.
  const match = text.trim().match(/^vigie:\/\/link\?serial=([\w-]+)&code=([\w-]+)$/i)
  return match && { serial: match[1], code: match[2] }
}
