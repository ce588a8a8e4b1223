import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'

import { useInviteMutation, useRenameBeaconMutation } from '../../../store/api'
import { describeError } from '../../../tools/requestErrors'
import { ActionButton, Choices, Field, Notice, Panel, ToggleRow } from '../../../ui'
import Page from '../../components/Page'
import PageScroll from '../../components/PageScroll'
import RequestProblem from '../../components/RequestProblem'

export default function SetUpStep({ beacon, onDone }) {
  const { t } = useTranslation()
  const [renameBeacon, renaming] = useRenameBeaconMutation()
  const [invite, inviting] = useInviteMutation()
  const [name, setName] = useState('')
  const [wornBy, setWornBy] = useState('me')
  const [wantsAlerts, setWantsAlerts] = useState(true)

  function ownRole() {
    if (wornBy === 'me') return 'wearer'
    return wantsAlerts ? 'referent' : null
  }

  async function handleContinue() {
    const renamed = await renameBeacon({ beaconId: beacon.id, name })
    if (renamed.error) return

    const role = ownRole()
    const joined = role && (await invite({ beaconId: beacon.id, role, isSelf: true }))
    if (!joined?.error) onDone()
  }

  const actions = (
    <>
      <RequestProblem error={inviting.error} />
      <ActionButton
        label={t('common.continue')}
        isBusy={renaming.isLoading || inviting.isLoading}
        onPress={handleContinue}
      />
    </>
  )

  return (
    <Page title={t('home.addBeacon')} subtitle={t('addBeacon.step', { step: 2 })} actions={actions}>
      <PageScroll isPadded>
        <Notice
          tone="fresh"
          icon="check-circle-outline"
          text={t('addBeacon.linked', { serial: beacon.serial })}
        />
        <Panel isPadded>
          <Field
            label={t('addBeacon.name.label')}
            hint={t('addBeacon.name.hint')}
            problem={describeError(t, renaming.error)}
            value={name}
            onChangeText={setName}
          />
        </Panel>
        <Panel isPadded>
          <Text variant="titleLarge">{t('addBeacon.whoWears')}</Text>
          <Choices
            options={['me', 'other'].map(value => ({
              value,
              label: t(`addBeacon.wornBy.${value}`)
            }))}
            value={wornBy}
            onChange={setWornBy}
          />
        </Panel>
        {wornBy === 'other' && (
          <Panel>
            <ToggleRow
              title={t('addBeacon.alertMe')}
              text={t('addBeacon.alertMeHelp')}
              value={wantsAlerts}
              onChange={setWantsAlerts}
            />
          </Panel>
        )}
      </PageScroll>
    </Page>
  )
}
