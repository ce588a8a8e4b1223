import { addCrew } from './crew.js'
import { fixAt, NOON } from './examples.js'

/** A manual alert on the real server, and the moves that a rescue test makes. */
export async function startRescueScene(server, { crew, fixes = [fixAt('11:58')] } = {}) {
  crew ??= await addCrew(server)
  const alert = await crew.beacon.press({ fixes })

  return {
    ...crew,
    alert,
    handOff: (account, { id } = alert) =>
      account.post(`/alerts/${id}/rescue-handoff`, { handoffAt: NOON }),
    close: (account, { id } = alert) => account.post(`/alerts/${id}/close`, { reason: 'rescued' })
  }
}
