export async function tourSettings({ page, t, signInAs, press, shoot, setNetwork }, { fleet }) {
  await signInAs('Léa Martin')
  await press('Kite bracelet')
  await press('beacon.tiles.Settings')
  await shoot('settings', 'settings.applied.lead')

  await fleet[0].beacon.setCoverage('none')
  await press(t('common.increase', { label: t('settings.interval') }))
  await press('common.save')
  await shoot('settings-pending', 'settings.pending.lead')

  await page.getByRole('img', { name: 'Chart' }).click({ position: { x: 60, y: 220 } })
  await shoot('settings-zone', 'settings.zone.howToPlace')
  await shoot('settings-sharing', 'settings.sharing.help')

  await press('common.back')
  await shoot('settings-leaving', 'unsaved.title')

  await press('unsaved.keepEditing')
  await setNetwork('offline')
  await shoot('settings-offline', 'settings.reportEvery')
}
