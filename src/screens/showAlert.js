import { StackActions } from '@react-navigation/native'

/** Opens the Alert screen above its beacon's, so that going back leads to Beacon detail. */
export function showAlert(navigation, { id: alertId, beaconId }) {
  const { name, params } = navigation.getState()?.routes.at(-1) ?? {}
  if (name === 'Alert' && params.alertId === alertId) return

  if (params?.beaconId !== beaconId) navigation.dispatch(StackActions.push('Beacon', { beaconId }))
  navigation.dispatch(StackActions.push('Alert', { beaconId, alertId }))
}
