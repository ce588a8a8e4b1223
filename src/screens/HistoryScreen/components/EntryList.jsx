import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'

import { useStyles } from '../../../styles/useStyles'
import HistoryRow from '../../components/HistoryRow'
import PageList from '../../components/PageList'

export default memo(function EntryList({ alerts, fixes }) {
  const styles = useStyles(stylesFor)
  const navigation = useNavigation()

  const entries = [
    ...alerts.map(alert => ({
      id: alert.id,
      beaconId: alert.beaconId,
      time: alert.startedAt,
      alert
    })),
    ...fixes.map(fix => ({ id: fix.id, beaconId: fix.beaconId, time: fix.fixAt, fix }))
  ].sort((first, second) => second.time - first.time)

  function renderEntry({ item: { alert, fix, ...params }, index }) {
    return (
      <View
        style={[
          styles.entry,
          index === 0 && styles.first,
          index === entries.length - 1 && styles.last
        ]}
      >
        <TouchableRipple role="button" onPress={() => navigation.navigate('HistoryEntry', params)}>
          <HistoryRow alert={alert} fix={fix} />
        </TouchableRipple>
      </View>
    )
  }

  return <PageList data={entries} renderItem={renderEntry} contentContainerStyle={styles.list} />
})

function stylesFor({ colors, grid, corner }) {
  return {
    list: { padding: grid(2) },
    entry: {
      backgroundColor: colors.surface,
      borderColor: colors.line,
      borderWidth: 1,
      borderTopWidth: 0,
      overflow: 'hidden'
    },
    first: { borderTopWidth: 1, borderTopLeftRadius: corner, borderTopRightRadius: corner },
    last: { borderBottomLeftRadius: corner, borderBottomRightRadius: corner }
  }
}
