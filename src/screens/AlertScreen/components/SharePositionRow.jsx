import { useTranslation } from 'react-i18next'

import { formatPosition, mapLink } from '../../../../rules/coordinates'
import { useServices } from '../../../services'
import { InfoRow } from '../../../ui'
import { useIsStale } from '../../hooks/useIsStale'
import { useTimeWords } from '../../hooks/useTimeWords'

export default function SharePositionRow({ beacon }) {
  const { t } = useTranslation()
  const { datedMoment } = useTimeWords()
  const { sharing } = useServices()
  const isStale = useIsStale(beacon)
  const fix = beacon.lastFix

  function handleShare() {
    // The text may be read much later, so it gives the date and no age.
    const heading = t(isStale ? 'alert.share.staleHeading' : 'alert.share.heading', {
      name: beacon.wearer?.displayName ?? beacon.name,
      time: datedMoment(fix.fixAt)
    })
    sharing.shareText([heading, formatPosition(fix).join(' '), mapLink(fix)].join('\n'))
  }

  return (
    <InfoRow icon="share-variant-outline" title={t('alert.share.action')} onPress={handleShare} />
  )
}
