import { chromium } from 'playwright-core'
import which from 'which'

/** The system's Chromium: the one that CHROMIUM names, or else `chromium` on the PATH. */
export async function launchChromium() {
  return chromium.launch({ executablePath: process.env.CHROMIUM ?? (await which('chromium')) })
}
