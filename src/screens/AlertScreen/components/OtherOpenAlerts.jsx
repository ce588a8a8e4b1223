import { useTranslation } from 'react-i18next'

import AlertLink from '../../components/AlertLink'

export default function OtherOpenAlerts({ alert, beacon }) {
  const { t } = useTranslation()
  const others = beacon.openAlerts.filter(({ id }) => id !== alert.id)

  return others.map(other => <AlertLink key={other.id} alert={other} lead={t('alert.stillOpen')} />)
}
