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

  outside.sms.on('message', ({ to, text }) => note(`SMS to ${to}`, text))

  const app = express()
  app.use(express.json())

  app.get('/state', (request, response) => {
    const beacons = fleet.map(({ number, name, beacon }) => ({ number, name, ...beacon.status }))
    response.json({ beacons, sent: sent.slice(-EVENTS_SHOWN) })
  })

  app.post('/beacon', async (request, response) => {
    const { number, action, value, label } = request.body
    const wrist = fleet.find(each => each.number === number)
    note(`${wrist.name}: ${label}`)
    await BEACON_ACTIONS[action](wrist, value)
    response.status(204).end()
  })

  return listen(app)
}
