import {
  DEFAULT_SEA_RESCUE_NUMBER,
  EUROPEAN_EMERGENCY_NUMBER
} from '../../../rules/emergencyNumbers.js'
import { isStale } from '../../../rules/staleness.js'
import { translatorFor } from '../../texts/translate.js'

/** The sentences that SMS, mail and push are made of, in the referent's language and time zone. */
export function sentencesOf(message, now) {
  const { occasion, type, fixAt, intervalMin, timeZone } = message
  const t = translatorFor(message.language)

  // A bare time of day would pass for today's, so any other day comes with its date.
  function moment(time) {
    const { date, clockTime } = readClock(time, timeZone)
    return date === readClock(now, timeZone).date ? clockTime : t('onDate', { clockTime, date })
  }

  function headline(name = message.name) {
    const timeByOccasion = { closed: message.queuedAt, press: message.pressedAt }
    const time = moment(timeByOccasion[occasion] ?? message.startedAt)
    const reason = message.closeReason && t(`closeReasons.${message.closeReason}`)
    return t(`headlines.${occasion}`, { name, time, reason, alert: t(`alerts.${type}`) })
  }

  function position(formatCoordinates) {
    if (!fixAt) return t('position.unknown')
    const key = isStale({ fixAt, intervalMin, now }) ? 'position.stale' : 'position.fresh'
    return t(key, { time: moment(fixAt), coordinates: formatCoordinates(message) })
  }

  function stillOpen() {
    if (message.openTypes.length === 0) return t('allClosed')
    return t('stillOpen', { types: message.openTypes.map(each => t(`types.${each}`)).join(', ') })
  }

  function call() {
    return t('call', { seaRescue: DEFAULT_SEA_RESCUE_NUMBER, european: EUROPEAN_EMERGENCY_NUMBER })
  }

  return { t, headline, position, stillOpen, call }
}

// Making a formatter costs more than all the rest of a message.
const formattersByZone = new Map()

// Both languages write 06/01 and 14:26.
function readClock(time, timeZone) {
  if (!formattersByZone.has(timeZone)) {
    const fields = { day: '2-digit', month: '2-digit', hour: '2-digit', minute: '2-digit' }
    formattersByZone.set(timeZone, new Intl.DateTimeFormat('en-GB', { ...fields, timeZone }))
  }
  const [date, clockTime] = formattersByZone.get(timeZone).format(time).split(', ')
  return { date, clockTime }
}
