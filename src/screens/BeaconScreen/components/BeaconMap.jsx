import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { useTrackQuery } from '../../../store/api'
import { selectTrack } from '../../../store/cache'
import { EmptyState } from '../../../ui'
import TrackMap from '../../components/TrackMap'
import { useIsStale } from '../../hooks/useIsStale'
import { usePolled } from '../../hooks/usePolled'

export default function BeaconMap({ beacon }) {
  const { t } = useTranslation()
  usePolled(useTrackQuery, beacon.id, { skip: !beacon.lastFix })
  const track = useSelector(state => selectTrack(state, beacon.id))
  const isStale = useIsStale(beacon)

  if (!beacon.positionVisible) {
    return (
      <EmptyState
        icon="eye-off-outline"
        title={t('position.private')}
        text={t('position.hidden')}
      />
    )
  }
  if (!beacon.lastFix) {
    return (
      <EmptyState
        icon="satellite-variant"
        title={t('position.noneYet')}
        text={t('position.noneYetHelp')}
      />
    )
  }
  return (
    <TrackMap
      fix={beacon.lastFix}
      track={track}
      settings={beacon.settings}
      isAlert={beacon.state === 'alert'}
      isStale={isStale}
    />
  )
}
