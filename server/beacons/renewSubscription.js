import { parseSerial } from '../../rules/boxLabel.js'
import { addSubscriptionYear, selectFactoryRecord } from './queries.js'

export async function renewSubscription({ db, now }, typedSerial) {
  const parsed = parseSerial(typedSerial)
  const beacon = parsed && (await selectFactoryRecord(db, parsed.number))
  if (!beacon) throw new Error(`No beacon has the serial ${typedSerial}`)

  const renewed = await addSubscriptionYear(db, { beaconId: beacon.id, now: now() })
  if (!renewed) {
    throw new Error(`${parsed.serial} was never linked, so its first year has not begun`)
  }
  return renewed
}
