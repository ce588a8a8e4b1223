import { decodeCommand, encodeReport } from '../../server/fixes/protocol/frames.js'
import { transmit } from './radio.js'

const FIXES_PER_REPORT = { data: 100, sms: 4 }
const TRANSPORTS_BY_COVERAGE = { data: ['data', 'sms'], sms: ['sms'], none: [] }

const FROM_THE_FACTORY = {
  on: false,
  coverage: 'data',
  sequence: 0,
  batteryPct: 100,
  settingsVersion: 0,
  gpsIntervalMin: 10,
  immobilityEnabled: false
}

/** A bracelet that speaks the real protocol. `memory` is what it has kept from earlier outings. */
export function createFakeBeacon({ identity, memory, serverUrl, now = Date.now }) {
  const status = { ...FROM_THE_FACTORY, ...memory }
  const unsentFixes = []
  let unansweredAlarms = []
  let lastFix = null

  async function sendReport(alarm) {
    for (const transport of TRANSPORTS_BY_COVERAGE[status.coverage]) {
      status.sequence += 1
      alarm?.sequences.push(status.sequence)
      const fixes = unsentFixes.splice(0, FIXES_PER_REPORT[transport])
      const frame = encodeReport(identity, { ...status, alarm, fixes })

      const reply = await transmit(serverUrl, { frame, transport })
      if (reply) {
        if (transport === 'data') await obey(reply)
        return true
      }
      unsentFixes.unshift(...fixes)
    }
    return false
  }

  async function sendBacklog() {
    const alarms = [...unansweredAlarms]
    let isThrough
    do {
      isThrough = await sendReport(alarms.shift())
    } while (isThrough && (alarms.length > 0 || unsentFixes.length > 0))
  }

  async function obey(frame) {
    const { ackSequence, ...settings } = decodeCommand(identity.key, frame)
    unansweredAlarms = unansweredAlarms.filter(alarm => !alarm.sequences.includes(ackSequence))
    if (settings.settingsVersion <= status.settingsVersion) return

    Object.assign(status, settings)
    if (status.on && lastFix) await sendFixes([{ ...lastFix, fixAt: now() }])
  }

  function sendFixes(points) {
    const readings = { fixAt: now(), accuracyM: 8, batteryPct: status.batteryPct, moving: true }
    unsentFixes.push(...points.map(point => ({ ...readings, ...point })))
    lastFix = unsentFixes.at(-1)
    status.on = true
    return sendBacklog()
  }

  function raiseAlarm(type) {
    // One counter serves for reports and alarms: both numbers only need to rise.
    status.sequence += 1
    unansweredAlarms.push({ type, number: status.sequence, at: now(), sequences: [] })
    status.on = true
    return sendBacklog()
  }

  return {
    status,
    sendFixes,
    press: () => raiseAlarm('manual'),

    async lieStill() {
      if (status.immobilityEnabled) await raiseAlarm('immobility')
    },

    switchOff() {
      status.on = false
      return sendBacklog()
    },

    /** 'data', 'sms' or 'none'. */
    async setCoverage(coverage) {
      status.coverage = coverage
      if (status.on) await sendBacklog()
    },

    async receiveSms(text) {
      if (status.on && status.coverage !== 'none') await obey(Buffer.from(text, 'base64'))
    }
  }
}
