import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useServices } from '../../../services'
import { useLinkBeaconMutation } from '../../../store/api'
import { describeError } from '../../../tools/requestErrors'
import { ActionButton, Field, Panel, Problem, SoftText } from '../../../ui'
import Page from '../../components/Page'
import PageScroll from '../../components/PageScroll'
import RequestProblem from '../../components/RequestProblem'
import BoxScanner from './BoxScanner'

const ALREADY_LINKED = 409

export default function LabelStep({ onLinked }) {
  const { t } = useTranslation()
  const [linkBeacon, { error, isLoading }] = useLinkBeaconMutation()
  const [label, setLabel] = useState({ serial: '', code: '' })

  async function link(givenLabel) {
    setLabel(givenLabel)
    const { data: beacon } = await linkBeacon(givenLabel)
    if (beacon) onLinked(beacon)
  }

  const actions = (
    <>
      {error && !error.field && <LinkProblem error={error} />}
      <ActionButton label={t('addBeacon.link')} isBusy={isLoading} onPress={() => link(label)} />
    </>
  )

  return (
    <Page title={t('home.addBeacon')} subtitle={t('addBeacon.step', { step: 1 })} actions={actions}>
      <PageScroll isPadded>
        <SoftText variant="bodyLarge">{t('addBeacon.findLabel')}</SoftText>
        <BoxScanner onScanned={link} />
        <Panel isPadded>
          {['serial', 'code'].map(field => (
            <Field
              key={field}
              label={t(`addBeacon.${field}.label`)}
              hint={t(`addBeacon.${field}.hint`)}
              problem={error?.field === field ? describeError(t, error) : undefined}
              autoCapitalize="characters"
              autoCorrect={false}
              value={label[field]}
              onChangeText={text => setLabel({ ...label, [field]: text })}
            />
          ))}
        </Panel>
      </PageScroll>
    </Page>
  )
}

function LinkProblem({ error }) {
  const { t } = useTranslation()
  const { supportContact } = useServices()

  if (error.status !== ALREADY_LINKED) return <RequestProblem error={error} />
  return (
    <Problem lead={describeError(t, error)} text={t('addBeacon.secondHand', { supportContact })} />
  )
}
