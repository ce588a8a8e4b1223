import express from 'express'

import { listen } from './listen.js'

const BEACON_ACTIONS = {
  fix: wrist => wrist.sailOn(),
  press: wrist => wrist.beacon.press()
}

/** What the preview's panel talks to. It is no part of the real server. */
export function startPanelApi({ fleet }) {
  const sent = []
  const app = express()
  app.use(express.json())

  app.get('/state', (request, response) => {
    const beacons = fleet.map(({ number, name, beacon }) => ({ number, name, ...beacon.status }))
    response.json({ beacons, sent })
  })

  app.post('/beacon', async (request, response) => {
    const { number, action } = request.body
    const wrist = fleet.find(each => each.number === number)
    await BEACON_ACTIONS[action](wrist)
    sent.push({ at: Date.now(), title: `${wrist.name}: ${action}` })
    response.status(204).end()
  })

  return listen(app)
}
