import { useTranslation } from 'react-i18next'

import { describeError } from '../../tools/requestErrors'
import { Problem } from '../../ui'

/** Why a request failed. Nothing while there is no error. */
export default function RequestProblem({ error, lead }) {
  const { t } = useTranslation()
  return <Problem lead={lead} text={describeError(t, error)} />
}
