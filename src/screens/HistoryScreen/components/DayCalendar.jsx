import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Calendar, enGB, fr, registerTranslation } from 'react-native-paper-dates'

import { useStyles } from '../../../styles/useStyles'

registerTranslation('en', enGB)
registerTranslation('fr', fr)

export default function DayCalendar({ day, today, onChange }) {
  const { i18n } = useTranslation()

  const styles = useStyles(stylesFor)

  return (
    <View style={styles.sheet}>
      <Calendar
        mode="single"
        locale={i18n.language}
        startWeekOnMonday
        date={new Date(day)}
        validRange={{ endDate: new Date(today) }}
        onChange={({ date }) => onChange(date)}
      />
    </View>
  )
}

function stylesFor({ colors }) {
  return {
    sheet: { flex: 1, backgroundColor: colors.surface }
  }
}
