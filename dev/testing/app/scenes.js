import { screen } from '@testing-library/react-native'

import { addCrew } from '../crew'
import { fixAt } from '../examples'
import { launchApp, press, server, waitForAnswers } from '.'

/** Beacon detail, for one role, of a beacon that has sent the given report. */
export async function openBeaconAs(role, { settings, report, services } = {}) {
  const crew = await addCrew(server, settings)
  await crew.beacon.report({ fixes: [fixAt('11:57')], ...report })
  const phone = await launchApp(crew[role], services)
  await press(/Kite bracelet/)
  await screen.findByText('Reports every')
  await waitForAnswers(phone)
  return { ...crew, phone }
}

/** The Alert screen, for one role, after a press that came with the given report. */
export async function openAlertAs(role, { report, services } = {}) {
  const crew = await addCrew(server)
  const alert = await crew.beacon.press({ fixes: [fixAt('11:57')], ...report })
  const phone = await launchApp(crew[role], services)
  await press(/Kite bracelet/)
  await screen.findByText('Not acknowledged yet')
  await waitForAnswers(phone)
  const alertPath = `/alerts/${alert.id}`
  return { ...crew, phone, alert, alertPath, handoffRoute: `POST ${alertPath}/rescue-handoff` }
}
