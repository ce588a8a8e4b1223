import { renewSubscription } from '../beacons/renewSubscription.js'
import { runCommand } from './runCommand.js'

await runCommand(
  { usage: 'npm run beacons:renew -- SERIAL', failure: 'Nothing was renewed.' },
  async (context, typedSerial) => {
    const { serial, subscriptionEndsAt } = await renewSubscription(context, typedSerial)
    return `${serial} now runs until ${subscriptionEndsAt}.`
  }
)
