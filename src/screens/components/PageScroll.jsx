import { createContext, useState } from 'react'
import { RefreshControl, ScrollView } from 'react-native'

import { useStyles } from '../../styles/useStyles'
import { usePullToRefresh } from '../hooks/usePullToRefresh'

/** Gives `setCanPull`, for content that needs downward drags for itself. */
export const PullContext = createContext(null)

/** A page's content: it fills the page, scrolls when it is taller, and refreshes on a pull. */
export default function PageScroll({ isPadded, children }) {
  const styles = useStyles(stylesFor)
  const pullToRefresh = usePullToRefresh()
  const [canPull, setCanPull] = useState(true)

  return (
    <ScrollView
      focusable
      contentContainerStyle={[styles.content, isPadded && styles.padded]}
      keyboardShouldPersistTaps="handled"
      refreshControl={<RefreshControl enabled={canPull} {...pullToRefresh} />}
    >
      <PullContext value={setCanPull}>{children}</PullContext>
    </ScrollView>
  )
}

function stylesFor({ grid }) {
  return {
    content: { flexGrow: 1 },
    padded: { gap: grid(1.5), padding: grid(2) }
  }
}
