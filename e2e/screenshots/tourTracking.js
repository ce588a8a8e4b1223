export async function tourTracking({ signInAs, press, shoot }) {
  await signInAs('Claire Martin')
  await press('Paddle')
  await shoot('beacon', 'beacon.accuracy')

  await press('common.back')
  await press('Kite bracelet')
  await shoot('beacon-hidden', 'position.hidden')
}
