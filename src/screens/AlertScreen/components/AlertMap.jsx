import TrackMap from '../../components/TrackMap'
import { useIsStale } from '../../hooks/useIsStale'

const NO_FIXES = []

export default function AlertMap({ alert, beacon }) {
  const isStale = useIsStale(beacon)

  if (!beacon.lastFix) return null
  return (
    <TrackMap
      isAlert
      isStale={isStale}
      fix={beacon.lastFix}
      track={alert.lastFixes ?? NO_FIXES}
      settings={alert.type === 'zone' ? beacon.settings : undefined}
    />
  )
}
