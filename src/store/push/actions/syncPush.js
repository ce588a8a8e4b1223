import { sendWithRetries } from '../../api'
import { selectToken } from '../../auth'
import { selectIsReferent } from '../../cache'
import { notificationsChecked } from '../pushSlice'

/** Brings the background watch and the server in line with what this phone may show. */
export function syncPush() {
  return async (dispatch, getState, { backgroundWatch, notifier, platform, push }) => {
    const areAllowed = await notifier.isAllowed()
    dispatch(notificationsChecked(areAllowed))

    const bearer = selectToken(getState())
    if (!bearer) return

    if (backgroundWatch.isAvailable) {
      if (areAllowed && selectIsReferent(getState())) backgroundWatch.start()
      else backgroundWatch.stop()
    }

    const token = await push.register(bearer)
    const request = areAllowed ? { method: 'PUT', body: { token, platform } } : { method: 'DELETE' }
    dispatch(sendWithRetries({ ...request, path: '/me/push-token' }))
  }
}

export function stopPush() {
  return (dispatch, getState, { backgroundWatch, notifier, push }) => {
    push.unregister()
    notifier.clear()
    if (backgroundWatch.isAvailable) backgroundWatch.stop()
  }
}
