const HALO_OPACITY = '33'

export function markerColors(colors, { isAlert, isStale }) {
  if (isStale)
    return { fill: colors.warning, ring: colors.onWarning, halo: colors.onWarning + HALO_OPACITY }
  const fill = isAlert ? colors.alert : colors.primary
  return { fill, ring: colors.onHeader, halo: fill + HALO_OPACITY }
}
