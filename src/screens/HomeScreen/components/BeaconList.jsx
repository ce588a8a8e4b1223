import { memo } from 'react'

import { useStyles } from '../../../styles/useStyles'
import PageList from '../../components/PageList'
import BeaconCard from './BeaconCard'

export default memo(function BeaconList({ beacons }) {
  const styles = useStyles(stylesFor)
  const pinned = beacons.filter(beacon => beacon.state === 'alert')
  const others = beacons.filter(beacon => beacon.state !== 'alert')

  return (
    <PageList
      // FlashList can throw when it measures a card that has just left the list.
      key={beacons.length}
      data={[...pinned, ...others]}
      renderItem={({ item }) => <BeaconCard beacon={item} />}
      contentContainerStyle={styles.list}
    />
  )
})

function stylesFor({ grid }) {
  return {
    list: { padding: grid(2), paddingBottom: grid(10) }
  }
}
