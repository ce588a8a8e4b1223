import { FlashList } from '@shopify/flash-list'
import { memo } from 'react'

import { useStyles } from '../../../styles/useStyles'
import { usePullToRefresh } from '../../hooks/usePullToRefresh'
import BeaconCard from './BeaconCard'

// By default the list holds its place, which would leave a newly pinned alert above the screen.
const SHOW_WHAT_MOVES_TO_TOP = { disabled: true }

export default memo(function BeaconList({ beacons }) {
  const styles = useStyles(stylesFor)
  const pullToRefresh = usePullToRefresh()
  const pinned = beacons.filter(beacon => beacon.state === 'alert')
  const others = beacons.filter(beacon => beacon.state !== 'alert')

  return (
    <FlashList
      data={[...pinned, ...others]}
      keyExtractor={beacon => beacon.id}
      renderItem={({ item }) => <BeaconCard beacon={item} />}
      contentContainerStyle={styles.list}
      maintainVisibleContentPosition={SHOW_WHAT_MOVES_TO_TOP}
      {...pullToRefresh}
    />
  )
})

function stylesFor({ grid }) {
  return {
    list: { padding: grid(2), paddingBottom: grid(10) }
  }
}
