/** A beacon with a different person in each role, on the real server or the fake one. */
export async function addCrew(server, settings) {
  const owner = await server.addAccount({ displayName: 'Yann Guillou' })
  const wearer = await server.addAccount({ displayName: 'Léa Martin', gearNote: 'Red kite' })
  const referent = await server.addAccount({ displayName: 'Claire Martin' })
  const beacon = await server.addBeacon({ owner, wearer, referents: [referent], settings })
  return { owner, wearer, referent, beacon }
}
