/** A beacon with a different person in each role, on the real server or the fake one. */
export async function addCrew(server, settings) {
  const owner = await server.addAccount({ displayName: 'Yann Guillou' })
  const wearer = await server.addAccount({ displayName: 'Léa Martin', gearNote: 'Red kite' })
  const referent = await server.addAccount({ displayName: 'Claire Martin' })
  const beacon = await server.addBeacon({ owner, wearer, referents: [referent], settings })
  return { owner, wearer, referent, beacon }
}

/** The address of the membership that holds a role. */
export async function membershipPath({ owner, beacon }, role) {
  const { body: members } = await owner.get(`${beacon.path}/members`)
  return `${beacon.path}/members/${members.find(member => member.role === role).id}`
}
