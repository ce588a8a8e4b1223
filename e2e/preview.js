import { createThrowawayDatabase } from '../dev/databases.js'
import { startEverything } from '../dev/startEverything.js'
import { launchChromium } from './browser.js'

/** What `npm run dev` starts, on a throwaway database, and a browser to look at it with. */
export async function startJourney({ trackFile } = {}) {
  const browser = await launchChromium()
  const database = await createThrowawayDatabase()
  const everything = await startEverything({ databaseUrl: database.url, trackFile })

  /** Resolves with the `phone` frame, and the `panel` page around it. */
  async function signInAs(name) {
    const panel = await browser.newPage({ locale: 'en-GB', viewport: { width: 1000, height: 900 } })
    await panel.goto(everything.previewUrl)
    const phone = panel.frameLocator('iframe')
    await press(phone, 'Continue with Google')
    await press(phone, name)
    return { phone, panel }
  }

  async function stop() {
    await browser.close()
    await everything.stop()
    await database.drop()
  }

  return { ...everything, browser, signInAs, stop }
}

export function press(place, name) {
  return place.getByRole('button', { name }).click()
}

/** Waits for a text to show, and resolves with the whole of it. */
export function read(place, text) {
  return place.getByText(text).filter({ visible: true }).first().innerText()
}
