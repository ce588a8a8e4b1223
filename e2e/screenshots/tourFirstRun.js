export async function tourFirstRun({ restart, signInAs, press, type, shoot }) {
  await restart()
  await shoot('sign-in', 'signIn.continueWith.google')

  await signInAs('Noa Le Gall')
  await shoot('register', 'register.text')

  await type('profile.phoneE164.label', '06 12 34')
  await press('common.continue')
  await shoot('register-refused', 'common.notSaved')

  await type('profile.phoneE164.label', '06 12 34 56 78')
  await press('common.continue')
  await shoot('home-empty', 'home.empty.title')

  await press('home.waitingForInvitation')
  await shoot('invitations-empty', 'invitations.none')

  await press('common.back')
  await press('home.addBeacon')
  await shoot('add-beacon', 'addBeacon.findLabel')

  await press('addBeacon.scan')
  await press('Aim at a poster')
  await shoot('add-beacon-scanning', 'addBeacon.foreignCode')

  await press('Aim at the box')
  await type('addBeacon.name.label', 'Wing foil')
  await shoot('add-beacon-set-up', 'addBeacon.whoWears')

  await press('common.continue')
  await shoot('add-beacon-ready', 'addBeacon.beforeFirstOuting')

  await press('common.done')
  await press('Wing foil')
  await shoot('beacon-new', 'position.noneYetHelp')

  await press('beacon.tiles.People')
  await press('people.referent.invite')
  await type('profile.email.label', 'tom@example.org')
  await shoot('people-inviting', 'people.emailHint')
  await press('people.sendInvitation')

  await shoot('people-invited', 'tom@example.org')

  await signInAs('Tom Martin')
  await shoot('home-invited', 'home.invitationsWaiting_one')

  await press('home.invitationsWaiting_one')
  await shoot('invitations', 'invitations.accept')
}
