export async function tourHistory({ page, signInAs, press, shoot }) {
  await signInAs('Léa Martin')
  await press('Kite bracelet')
  await press('beacon.tiles.History')
  await shoot('history', 'alertTypes.manual')

  await press('alertTypes.manual')
  await shoot('history-entry', 'history.seeAlert')

  await press('common.back')
  await press('history.previousDay')
  await press('history.previousDay')
  await shoot('history-empty', 'history.nothing')

  await page.getByRole('button', { name: /\d/ }).click()
  await shoot('history-calendar', 'history.title')

  await page.getByRole('button', { name: /^1$/, disabled: false }).last().click()
  await page.getByRole('button', { expanded: false, name: / 1 / }).waitFor()
}
