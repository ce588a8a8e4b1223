import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { ActionButton, EmptyState } from '../../ui'
import Page from './Page'
import PageScroll from './PageScroll'

export default function BeaconGone() {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <Page
      title={t('common.appName')}
      actions={<ActionButton label={t('beacon.gone.action')} onPress={navigation.popToTop} />}
    >
      <PageScroll>
        <EmptyState icon="link-off" title={t('beacon.gone.title')} text={t('beacon.gone.text')} />
      </PageScroll>
    </Page>
  )
}
