export async function tourTracking({ signInAs, press, shoot, setNetwork }) {
  await signInAs('Claire Martin')
  await press('Paddle')
  await shoot('beacon', 'beacon.accuracy')

  await press('common.back')
  await press('Kite bracelet')
  await shoot('beacon-hidden', 'position.hidden')

  await press('common.back')
  await press('Dinghy')
  await shoot('beacon-stale', 'position.stale')

  await setNetwork('offline')
  await shoot('beacon-offline', 'connection.offline')

  await press('common.back')
  await shoot('home-offline', 'calls.someoneInDanger')
}
