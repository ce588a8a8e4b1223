import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import { useDispatch } from 'react-redux'

import { EUROPEAN_EMERGENCY_NUMBER } from '../../../../rules/emergencyNumbers'
import { useServices } from '../../../services'
import { callEuropeanEmergency, callSeaRescue } from '../../../store/rescue'
import { PINNED_TEXT_MAX_SCALE } from '../../../styles/fonts'
import { useStyles } from '../../../styles/useStyles'
import { ActionButton, ButtonRow } from '../../../ui'
import NumberToDial from '../../components/NumberToDial'

/** `children` is a third button, shown beside "Call 112". */
export default function CallButtons({ alertId, children }) {
  const { t } = useTranslation()
  const { seaRescueNumber } = useServices()
  const styles = useStyles(stylesFor)
  const dispatch = useDispatch()

  return (
    <>
      <NumberToDial />
      <ActionButton
        isLarge
        tone="alert"
        icon="lifebuoy"
        label={t('calls.seaRescue')}
        onPress={() => dispatch(callSeaRescue(alertId))}
      >
        <Text
          variant="titleSmall"
          maxFontSizeMultiplier={PINNED_TEXT_MAX_SCALE}
          style={styles.number}
        >
          {seaRescueNumber}
        </Text>
      </ActionButton>
      <ButtonRow>
        <ActionButton
          tone="alertOutline"
          icon="phone"
          label={t('calls.callNumber', { number: EUROPEAN_EMERGENCY_NUMBER })}
          onPress={() => dispatch(callEuropeanEmergency(alertId))}
        />
        {children}
      </ButtonRow>
    </>
  )
}

function stylesFor({ colors, grid }) {
  return {
    number: {
      color: colors.onAlert,
      backgroundColor: colors.deepAlert,
      borderRadius: grid(1),
      overflow: 'hidden',
      paddingHorizontal: grid(1),
      paddingVertical: grid(0.25)
    }
  }
}
