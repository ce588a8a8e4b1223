export async function tourFirstRun({ restart, signInAs, shoot }) {
  await restart()
  await shoot('sign-in', 'signIn.continueWith.google')

  await signInAs('Noa Le Gall')
  await shoot('home-empty', 'home.empty.title')
}
