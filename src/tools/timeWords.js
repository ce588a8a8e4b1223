import { format } from 'date-fns/format'
import { isSameDay } from 'date-fns/isSameDay'
import { isSameYear } from 'date-fns/isSameYear'
import { enGB } from 'date-fns/locale/en-GB'
import { fr } from 'date-fns/locale/fr'

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../rules/time'
import { capitalise } from './names'

const DATE_LOCALES = { en: enGB, fr }

export function clockTime(time) {
  return format(time, 'HH:mm')
}

export function durationWords(t, durationMs) {
  if (durationMs < MINUTE_MS) {
    return t('time.seconds', { seconds: Math.round(durationMs / SECOND_MS) })
  }

  const hours = Math.floor(durationMs / HOUR_MS)
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS)
  if (hours === 0) return t('time.minutes', { minutes })
  if (minutes === 0) return t('time.hours', { hours })
  return t('time.hoursAndMinutes', { hours, minutes })
}

/** Puts times into words as of `now`, in the phone's time zone. */
export function timeWords({ t, language, now }) {
  const formatAs = (time, pattern) => format(time, pattern, { locale: DATE_LOCALES[language] })

  function age(time) {
    const ageMs = now - time
    if (ageMs < MINUTE_MS) return t('time.justNow')
    if (ageMs >= DAY_MS) return t('time.daysAgo', { count: Math.floor(ageMs / DAY_MS) })
    return t('time.ago', { duration: durationWords(t, ageMs) })
  }

  function date(time) {
    return formatAs(time, isSameYear(time, now) ? 'd MMM' : 'd MMM yyyy')
  }

  function fullDate(time) {
    return capitalise(formatAs(time, isSameYear(time, now) ? 'EEEE d MMMM' : 'EEE d MMMM yyyy'))
  }

  function datedMoment(time) {
    return t('time.onDate', { clockTime: clockTime(time), date: date(time) })
  }

  // A bare time of day would pass for today's, so any other day comes with its date.
  function moment(time) {
    return isSameDay(time, now) ? clockTime(time) : datedMoment(time)
  }

  return { age, date, fullDate, datedMoment, moment }
}
