import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useDispatch } from 'react-redux'

import { EUROPEAN_EMERGENCY_NUMBER } from '../../../rules/emergencyNumbers'
import { useServices } from '../../services'
import { dial } from '../../store/rescue'
import { PINNED_TEXT_MAX_SCALE } from '../../styles/fonts'
import { ActionButton, ButtonRow, SoftText } from '../../ui'
import NumberToDial from './NumberToDial'

/** Both calls, for screens that know of no alert: a referent may have the SMS and no data. */
export default function EmergencyCalls() {
  const { t } = useTranslation()
  const { seaRescueNumber } = useServices()
  const dispatch = useDispatch()

  return (
    <>
      <SoftText maxFontSizeMultiplier={PINNED_TEXT_MAX_SCALE} style={styles.question}>
        {t('calls.someoneInDanger')}
      </SoftText>
      <NumberToDial />
      <ButtonRow>
        <ActionButton
          tone="alertOutline"
          icon="lifebuoy"
          label={t('calls.callNumber', { number: seaRescueNumber })}
          onPress={() => dispatch(dial(seaRescueNumber))}
        />
        <ActionButton
          tone="alertOutline"
          icon="phone"
          label={t('calls.callNumber', { number: EUROPEAN_EMERGENCY_NUMBER })}
          onPress={() => dispatch(dial(EUROPEAN_EMERGENCY_NUMBER))}
        />
      </ButtonRow>
    </>
  )
}

const styles = StyleSheet.create({
  question: { textAlign: 'center' }
})
