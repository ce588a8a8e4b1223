import { useIsFocused } from '@react-navigation/native'
import { useSelector } from 'react-redux'

import { selectIsInForeground } from '../../store/connection'

/** Whether the user can see this screen. */
export function useIsInFront() {
  const isFocused = useIsFocused()
  return useSelector(selectIsInForeground) && isFocused
}
