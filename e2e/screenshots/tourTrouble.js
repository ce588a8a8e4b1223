export async function tourTrouble({ page, restart, signInAs, press, t, shoot, setNetwork }) {
  async function signInWhileBeacons(answer) {
    await page.unrouteAll({ behavior: 'ignoreErrors' })
    await page.route('**/api/beacons', answer)
    await signInAs('Claire Martin')
  }

  await signInWhileBeacons(() => {})
  await shoot('home-loading', 'common.loading')

  await setNetwork('offline')
  await shoot('home-not-loaded', 'errors.notLoaded')

  await signInWhileBeacons(route => route.fulfill({ json: [{ roles: [], openAlerts: [] }] }))
  await shoot('crash', 'crash.title')

  // The preview's dialer fails when it cannot tell the panel.
  await restart()
  await page.evaluate('window.parent = null')
  await press(t('calls.callNumber', { number: '196' }))
  await shoot('dialer-failed', 'calls.dialByHand')
}
