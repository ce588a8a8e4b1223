import { readFile } from 'node:fs/promises'

import AxeBuilder from '@axe-core/playwright'
import { createInstance } from 'i18next'

export const FOLDER = 'build/screenshots'

// Paper animates from JavaScript, which Playwright can neither wait for nor skip.
const ANIMATION_MS = 450

/** Drives the preview's phone by translation keys, so that one tour serves both languages. */
export async function createCamera({ browser, previewUrl }, phone) {
  const { language, colorScheme, width, height, insets } = phone
  const t = await loadTranslations(language)
  const context = await browser.newContext({
    colorScheme,
    locale: language,
    timezoneId: 'Europe/Paris',
    viewport: { width, height },
    deviceScaleFactor: 2
  })
  const page = await context.newPage()
  page.on('pageerror', error => console.error(error))
  const devTools = await context.newCDPSession(page)
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets })

  const violations = []

  function press(key, role = 'button') {
    return page
      .getByRole(role, { name: t(key) })
      .last()
      .click()
  }

  function type(key, text) {
    return page
      .getByRole('textbox', { name: t(key) })
      .last()
      .fill(text)
  }

  async function restart() {
    await page.goto(`${previewUrl}desk.css`)
    await page.evaluate('sessionStorage.clear()')
    await page.goto(`${previewUrl}phone.html`)
  }

  async function signInAs(name) {
    await restart()
    await press('signIn.continueWith.google')
    await press(name)
  }

  /** Waits for the start of a text, up to its first placeholder, and brings it into view. */
  function see(key) {
    const [text] = t(key).split('{{')
    return page.getByText(text).filter({ visible: true }).first().scrollIntoViewIfNeeded()
  }

  async function shoot(name, awaitedKey) {
    await see(awaitedKey)
    await page.mouse.move(0, 0)
    await page.waitForTimeout(ANIMATION_MS)
    await page.screenshot({ path: `${FOLDER}/${name}-${colorScheme}.png` })
    violations.push(...(await findViolations(page, `${name}-${colorScheme}`)))
  }

  function setNetwork(network) {
    return page.evaluate(
      `sessionStorage.network = '${network}'; dispatchEvent(new Event('storage'))`
    )
  }

  return { page, t, setNetwork, press, type, restart, signInAs, shoot, violations }
}

async function findViolations(page, screenName) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze()
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')
  return serious.map(({ id, nodes }) => `${screenName}: ${id} at ${nodes[0].html}`)
}

async function loadTranslations(language) {
  const file = `src/i18n/resources/${language}/app.json`
  const translation = JSON.parse(await readFile(file, 'utf8'))
  return createInstance().init({ lng: language, resources: { [language]: { translation } } })
}
