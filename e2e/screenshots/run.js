import { rm } from 'node:fs/promises'

import { startJourney } from '../preview.js'
import { createCamera, FOLDER } from './camera.js'
import { tourFirstRun } from './tourFirstRun.js'
import { tourHistory } from './tourHistory.js'
import { tourManaging } from './tourManaging.js'
import { tourRescue } from './tourRescue.js'
import { tourSettings } from './tourSettings.js'
import { tourTracking } from './tourTracking.js'
import { tourTrouble } from './tourTrouble.js'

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

// In order: the history shows the alert of the rescue.
const TOURS = [
  tourTracking,
  tourRescue,
  tourHistory,
  tourSettings,
  tourManaging,
  tourFirstRun,
  tourTrouble
]

/** Resolves with the serious accessibility violations that axe found. */
async function photograph(phone) {
  const journey = await startJourney()
  try {
    const camera = await createCamera(journey, phone)
    for (const tour of TOURS) await tour(camera, journey)
    return camera.violations
  } finally {
    await journey.stop()
  }
}

await rm(FOLDER, { recursive: true, force: true })
const violations = []
for (const phone of PHONES) violations.push(...(await photograph(phone)))

for (const violation of violations) console.error(violation)
console.log(`The screenshots are in ${FOLDER}. axe found ${violations.length} serious violations.`)
process.exitCode = violations.length > 0 ? 1 : 0
