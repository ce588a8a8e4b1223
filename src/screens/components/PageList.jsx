import { FlashList } from '@shopify/flash-list'

import { usePullToRefresh } from '../hooks/usePullToRefresh'

// By default the list holds its place, which would leave a new alert or fix above the screen.
const SHOW_WHAT_COMES_ON_TOP = { disabled: true }

/** A page's list of items with an `id`, which refreshes on a pull. */
export default function PageList(listProps) {
  const pullToRefresh = usePullToRefresh()

  return (
    <FlashList
      keyExtractor={item => item.id}
      maintainVisibleContentPosition={SHOW_WHAT_COMES_ON_TOP}
      {...pullToRefresh}
      {...listProps}
    />
  )
}
