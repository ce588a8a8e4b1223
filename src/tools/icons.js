export const CHANNEL_ICONS = {
  email: 'email-outline',
  sms: 'message-text-outline',
  push: 'bell-outline'
}

export const TRANSPORT_ICONS = { data: 'signal', sms: 'message-text-outline' }

export function batteryIcon(batteryPct) {
  if (batteryPct === null) return 'battery-unknown'
  if (batteryPct < 10) return 'battery-outline'
  if (batteryPct === 100) return 'battery'
  return `battery-${Math.floor(batteryPct / 10) * 10}`
}
