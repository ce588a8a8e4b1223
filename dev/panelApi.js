import express from 'express'

import { listen } from './listen.js'

const EVENTS_SHOWN = 40

const BEACON_ACTIONS = {
  press: wrist => wrist.beacon.press(),
  fix: wrist => wrist.sailOn(),
  lieStill: wrist => wrist.beacon.lieStill(),
  leaveZone: wrist => wrist.leaveZone(),
  comeBack: wrist => wrist.comeBack(),
  switchOff: wrist => wrist.beacon.switchOff(),
  setCoverage: (wrist, coverage) => wrist.beacon.setCoverage(coverage)
}

/** What the preview's panel talks to. It is no part of the real server. */
export function startPanelApi({ fleet, outside }) {
  const sent = []
  const note = (title, text) => sent.push({ at: Date.now(), title, text })

  outside.mail.on('message', ({ to, subject, text }) => note(`Mail to ${to}: ${subject}`, text))
  outside.sms.on('message', ({ to, text }) => note(`SMS to ${to}`, text))
  outside.rescueCentre.on('message', ({ msgType, info, note: closing }) => {
    const lines = [info.headline, closing ?? info.event, info.area?.areaDesc, info.contact]
    note(`Rescue centre received: ${msgType}`, lines.filter(Boolean).join('\n'))
  })

  const app = express()
  app.use(express.json())

  app.get('/state', (request, response) => {
    const beacons = fleet.map(({ number, name, beacon }) => ({ number, name, ...beacon.status }))
    const modes = Object.entries(outside.gateways).map(([name, { mode }]) => [name, mode])
    response.json({ beacons, modes: Object.fromEntries(modes), sent: sent.slice(-EVENTS_SHOWN) })
  })

  app.post('/beacon', async (request, response) => {
    const { number, action, value, label } = request.body
    const wrist = fleet.find(each => each.number === number)
    note(`${wrist.name}: ${label}`)
    await BEACON_ACTIONS[action](wrist, value)
    response.status(204).end()
  })

  app.post('/gateway', (request, response) => {
    const { name, mode } = request.body
    outside.gateways[name].mode = mode
    response.status(204).end()
  })

  return listen(app)
}
