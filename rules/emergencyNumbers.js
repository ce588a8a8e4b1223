export const EUROPEAN_EMERGENCY_NUMBER = '112'

/** Works on French networks. */
export const DEFAULT_SEA_RESCUE_NUMBER = '196'
