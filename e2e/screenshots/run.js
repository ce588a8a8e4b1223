import { rm } from 'node:fs/promises'

import { startJourney } from '../preview.js'
import { createCamera, FOLDER } from './camera.js'
import { tourFirstRun } from './tourFirstRun.js'
import { tourManaging } from './tourManaging.js'
import { tourRescue } from './tourRescue.js'
import { tourTracking } from './tourTracking.js'

const PHONES = [
  {
    language: 'en',
    colorScheme: 'light',
    width: 390,
    height: 844,
    insets: { top: 44, bottom: 20 }
  },
  { language: 'fr', colorScheme: 'dark', width: 320, height: 640, insets: { top: 24, bottom: 0 } }
]

async function photograph(phone) {
  const journey = await startJourney()
  try {
    const camera = await createCamera(journey, phone)
    for (const tour of [tourFirstRun, tourTracking, tourRescue, tourManaging])
      await tour(camera, journey)
  } finally {
    await journey.stop()
  }
}

await rm(FOLDER, { recursive: true, force: true })
for (const phone of PHONES) await photograph(phone)
console.log(`The screenshots are in ${FOLDER}.`)
