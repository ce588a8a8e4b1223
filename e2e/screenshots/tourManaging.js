export async function tourManaging({ t, signInAs, press, type, shoot }) {
  await signInAs('Claire Martin')
  await press('Dinghy')
  await press('beacon.tiles.People')
  await shoot('people', 'people.referent.invite')

  await press('channels.title')
  for (const channel of ['email', 'sms', 'push']) {
    await press(`${t('alertTypes.zone')}, ${t(`channels.names.${channel}`)}`, 'switch')
  }
  await shoot('channels', 'channels.silent.zone')

  await press('common.back')
  await press('people.transfer.action')
  await shoot('people-transferring', 'people.transfer.textStaying')

  await press('common.cancel')
  await press('people.unlink.action')
  await shoot('people-unlinking', 'people.trackIsErased')

  await signInAs('Léa Martin')
  await press('profile.title')
  await shoot('profile', 'profile.gearNote.hint')

  await press('profile.delete.action')
  await shoot('profile-deleting', 'profile.delete.ownsBeacons')

  await press('common.cancel')
  await type('profile.email.label', 'lea.martin@example.org')
  await press('common.save')
  await press('lea.martin@example.org')
  await shoot('profile-email-code', 'emailCode.title')
}
