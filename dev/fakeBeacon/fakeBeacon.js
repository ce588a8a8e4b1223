import { decodeCommand, encodeReport } from '../../server/fixes/protocol/frames.js'

const MAX_FIXES = 100

/** A bracelet that speaks the real protocol. `memory` is what it keeps while switched off. */
export function createFakeBeacon({ identity, memory, serverUrl, now = Date.now }) {
  const status = { on: true, ...memory }
  const backlog = { fixes: [], alarms: [] }

  async function sendBacklog() {
    do {
      status.sequence += 1
      const fixes = backlog.fixes.splice(-MAX_FIXES)
      const alarm = backlog.alarms.shift()
      const body = encodeReport(identity, { ...status, fixes, alarm })
      const response = await fetch(`${serverUrl}/ingest/data`, { method: 'POST', body })
      const command = decodeCommand(identity.key, Buffer.from(await response.arrayBuffer()))
      if (command.settingsVersion > status.settingsVersion) Object.assign(status, command)
    } while (backlog.fixes.length > 0 || backlog.alarms.length > 0)
  }

  return {
    status,

    sendFixes(points) {
      const readings = { accuracyM: 8, batteryPct: status.batteryPct, moving: true }
      status.on = true
      backlog.fixes.push(...points.map(point => ({ fixAt: now(), ...readings, ...point })))
      return sendBacklog()
    },

    press() {
      status.on = true
      status.sequence += 1
      backlog.alarms.push({ type: 'manual', number: status.sequence, at: now() })
      return sendBacklog()
    },

    switchOff() {
      status.on = false
      return sendBacklog()
    }
  }
}
