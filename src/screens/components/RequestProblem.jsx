import { useTranslation } from 'react-i18next'

import { describeError } from '../../tools/requestErrors'
import { Notice } from '../../ui'

/** Why a request failed. Nothing while there is no error. */
export default function RequestProblem({ error, lead }) {
  const { t } = useTranslation()

  if (!error) return null
  return (
    <Notice isAnnounced icon="alert-circle-outline" lead={lead} text={describeError(t, error)} />
  )
}
