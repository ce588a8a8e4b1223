import { addDays } from 'date-fns/addDays'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper'

import { useStyles } from '../../../styles/useStyles'
import { RoundButton } from '../../../ui'
import { useTimeWords } from '../../hooks/useTimeWords'

export default function DayBar({ day, today, isCalendarOpen, onChange, onToggleCalendar }) {
  const { t } = useTranslation()
  const { fullDate } = useTimeWords()
  const { colors } = useTheme()
  const styles = useStyles(stylesFor)

  return (
    <View style={styles.bar}>
      <RoundButton
        icon="chevron-left"
        label={t('history.previousDay')}
        onPress={() => onChange(addDays(day, -1))}
      />
      <TouchableRipple
        role="button"
        aria-expanded={isCalendarOpen}
        accessibilityHint={t('history.chooseDay')}
        style={styles.day}
        onPress={onToggleCalendar}
      >
        <View style={styles.dayContent}>
          <Text variant="titleSmall" style={styles.date}>
            {fullDate(day)}
          </Text>
          <Icon
            source={isCalendarOpen ? 'menu-up' : 'menu-down'}
            size={24}
            color={colors.softText}
          />
        </View>
      </TouchableRipple>
      <RoundButton
        icon="chevron-right"
        label={t('history.nextDay')}
        disabled={day >= today}
        onPress={() => onChange(addDays(day, 1))}
      />
    </View>
  )
}

function stylesFor({ colors, grid }) {
  return {
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      backgroundColor: colors.surface,
      padding: grid(0.5)
    },
    day: { flex: 1 },
    dayContent: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: grid(6)
    },
    date: { flexShrink: 1, textAlign: 'center' }
  }
}
