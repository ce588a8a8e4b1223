import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { ActionButton, InfoRow, Section } from '../../../ui'
import Page from '../../components/Page'
import PageScroll from '../../components/PageScroll'

const ICONS_BY_FACT = { press: 'watch-vibrate', coverage: 'signal', referent: 'lifebuoy' }

export default function ReadyStep({ beacon }) {
  const { t } = useTranslation()
  const navigation = useNavigation()

  const actions = (
    <>
      <ActionButton
        icon="account-plus"
        label={t('addBeacon.invitePeople')}
        onPress={() => navigation.replace('People', { beaconId: beacon.id })}
      />
      <ActionButton tone="tonal" label={t('common.done')} onPress={navigation.goBack} />
    </>
  )

  return (
    <Page title={t('home.addBeacon')} subtitle={t('addBeacon.step', { step: 3 })} actions={actions}>
      <PageScroll isPadded>
        <Section title={t('addBeacon.beforeFirstOuting')}>
          {Object.entries(ICONS_BY_FACT).map(([fact, icon]) => (
            <InfoRow
              key={fact}
              icon={icon}
              title={t(`addBeacon.facts.${fact}.title`)}
              text={t(`addBeacon.facts.${fact}.text`)}
            />
          ))}
        </Section>
      </PageScroll>
    </Page>
  )
}
