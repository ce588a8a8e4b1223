import { StackActions } from '@react-navigation/native'

/** Opens the Alert screen above its beacon's, so that going back leads to Beacon detail. */
export function showAlert(navigation, { id: alertId, beaconId }) {
  const shown = navigation.getState()?.routes.at(-1).params
  if (shown?.alertId === alertId) return

  if (shown?.beaconId !== beaconId) navigation.dispatch(StackActions.push('Beacon', { beaconId }))
  navigation.dispatch(StackActions.push('Alert', { beaconId, alertId }))
}
