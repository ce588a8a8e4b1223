import { firstName } from './names'

/** "Worn by Léa", "Worn by you" or "No wearer yet". */
export function wearerWords(t, { roles, wearer }) {
  if (roles.includes('wearer')) return t('beacon.wornByYou')
  if (!wearer) return t('beacon.noWearer')
  return t('beacon.wornBy', { name: firstName(wearer.displayName ?? t('common.someone')) })
}

export function batteryWords(t, batteryPct) {
  return batteryPct === null ? t('common.unknown') : t('units.percent', { value: batteryPct })
}

export function distanceWords(t, metres) {
  if (metres < 1000) return t('units.metres', { value: metres })
  return t('units.kilometres', { value: metres / 1000 })
}
