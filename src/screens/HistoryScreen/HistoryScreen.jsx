import { startOfDay } from 'date-fns/startOfDay'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectServerTime } from '../../store/time'
import { EmptyState, Notice } from '../../ui'
import NotLoaded from '../components/NotLoaded'
import Page from '../components/Page'
import PageScroll from '../components/PageScroll'
import withBeacon from '../components/withBeacon'
import { useHistoryDay } from '../hooks/useHistoryDay'
import DayBar from './components/DayBar'
import DayCalendar from './components/DayCalendar'
import EntryList from './components/EntryList'

export default withBeacon(HistoryScreen)

function HistoryScreen({ beacon }) {
  const { t } = useTranslation()
  const today = useSelector(state => startOfDay(selectServerTime(state)).getTime())
  const [day, setDay] = useState(today)
  const [isCalendarOpen, setIsCalendarOpen] = useState(false)

  function showDay(date) {
    setDay(startOfDay(date).getTime())
    setIsCalendarOpen(false)
  }

  return (
    <Page title={t('history.title')} subtitle={beacon.name}>
      <DayBar
        day={day}
        today={today}
        isCalendarOpen={isCalendarOpen}
        onChange={showDay}
        onToggleCalendar={() => setIsCalendarOpen(!isCalendarOpen)}
      />
      {!beacon.positionVisible && (
        <Notice isBanner tone="tonal" icon="eye-off-outline" text={t('position.hidden')} />
      )}
      {/* The key keeps one day's entries from showing under another's date while that one loads. */}
      {!isCalendarOpen && <Day key={day} beacon={beacon} day={day} />}
      {isCalendarOpen && <DayCalendar day={day} today={today} onChange={showDay} />}
    </Page>
  )
}

function Day({ beacon, day }) {
  const { t } = useTranslation()
  const { unloadedQuery, alerts, fixes } = useHistoryDay(beacon, day)

  if (unloadedQuery) return <NotLoaded query={unloadedQuery} />
  if (alerts.length + fixes.length > 0) return <EntryList alerts={alerts} fixes={fixes} />
  return (
    <PageScroll>
      <EmptyState
        icon="calendar-blank-outline"
        title={beacon.positionVisible ? t('history.nothing') : t('history.noAlert')}
        text={t('history.nothingHelp')}
      />
    </PageScroll>
  )
}
