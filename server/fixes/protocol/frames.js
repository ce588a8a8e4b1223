import { seal, unseal } from '../../beacons/sealing.js'
import { readCommand, readReport, writeCommand, writeReport } from './payloads.js'

// The layout is in docs/beacon-protocol.md. Decoding returns null for anything but a valid frame.

const VERSION = 1
const REPORT = 0
const COMMAND = 1
const HEADER_BYTES = 6

/** Which beacon a frame claims to concern. Only decoding it under that beacon's key proves it. */
export function claimedBeaconNumber(frame) {
  return frame.length >= HEADER_BYTES ? frame.readUInt32BE(2) : null
}

export function encodeReport(beacon, report, nonce) {
  return sealFrame(beacon, { direction: REPORT, payload: writeReport(report), nonce })
}

export function decodeReport(key, frame) {
  const payload = unsealFrame(key, { direction: REPORT, frame })
  return payload && readReport(payload)
}

export function encodeCommand(beacon, command, nonce) {
  return sealFrame(beacon, { direction: COMMAND, payload: writeCommand(command), nonce })
}

export function decodeCommand(key, frame) {
  const payload = unsealFrame(key, { direction: COMMAND, frame })
  return payload && readCommand(payload)
}

function sealFrame({ number, key }, { direction, payload, nonce }) {
  const header = Buffer.alloc(HEADER_BYTES)
  header.writeUInt8(VERSION, 0)
  header.writeUInt8(direction, 1)
  header.writeUInt32BE(number, 2)
  return seal({ key, header, nonce, content: payload })
}

function unsealFrame(key, { direction, frame }) {
  if (frame[0] !== VERSION || frame[1] !== direction) return null
  return unseal({ key, sealed: frame, headerBytes: HEADER_BYTES })
}
