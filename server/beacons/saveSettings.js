import { changeSettings } from '../../rules/settings.js'
import { changeBeacon } from './changeBeacon.js'
import { queueCommandBySms } from './commandBySms.js'
import { claimSettingsSave, selectSettings, updateSettings } from './queries.js'

export function saveSettings(context, caller, { changes, idempotencyKey }) {
  const { beaconId } = caller

  return changeBeacon(context, caller, async (tx, beacon) => {
    const isRetry =
      idempotencyKey && !(await claimSettingsSave(tx.db, { beaconId, idempotencyKey }))
    if (!isRetry) {
      const settings = changeSettings(beacon, changes)
      await updateSettings(tx.db, { ...caller, settings, now: tx.now() })
      await queueCommandBySms(tx, { beaconId })
    }

    const [saved] = await selectSettings(tx.db, [beaconId])
    return saved
  })
}
