import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { useSaveSettingsMutation } from '../../store/api'
import { selectIsOffline } from '../../store/connection'
import { ActionButton, Panel, ToggleRow } from '../../ui'
import Page from '../components/Page'
import PageScroll from '../components/PageScroll'
import RequestProblem from '../components/RequestProblem'
import UnsavedChangesGuard from '../components/UnsavedChangesGuard'
import withBeacon from '../components/withBeacon'
import { useDraft } from '../hooks/useDraft'
import IntervalCard from './components/IntervalCard'
import SharingCard from './components/SharingCard'
import SyncBanner from './components/SyncBanner'
import ZoneCard from './components/ZoneCard'

export default withBeacon(SettingsScreen)

function SettingsScreen({ beacon }) {
  const { t } = useTranslation()
  const isOffline = useSelector(selectIsOffline)
  const [saveSettings, saving] = useSaveSettingsMutation()
  const { values, changes, isDirty, edit, markSaved } = useDraft(beacon.settings)
  const cardProps = { beacon, settings: values, disabled: isOffline, onChange: edit }

  async function handleSave() {
    const hasMovedCentre = 'zoneLat' in changes || 'zoneLon' in changes
    const centre = hasMovedCentre && { zoneLat: values.zoneLat, zoneLon: values.zoneLon }
    const { error } = await saveSettings({
      beaconId: beacon.id,
      changes: { ...changes, ...centre }
    })
    if (!error) markSaved()
  }

  const actions = (
    <>
      <RequestProblem lead={t('common.notSaved')} error={saving.error} />
      <ActionButton
        label={t('common.save')}
        disabled={!isDirty || isOffline}
        isBusy={saving.isLoading}
        onPress={handleSave}
      />
    </>
  )

  return (
    <Page title={t('settings.title')} subtitle={beacon.name} actions={actions}>
      <SyncBanner settings={beacon.settings} />
      <PageScroll isPadded>
        <IntervalCard {...cardProps} />
        <Panel>
          <ToggleRow
            title={t('settings.immobility')}
            text={t('settings.immobilityHelp')}
            value={values.immobilityEnabled}
            disabled={isOffline}
            onChange={immobilityEnabled => edit({ immobilityEnabled })}
          />
        </Panel>
        <ZoneCard {...cardProps} />
        <SharingCard {...cardProps} />
      </PageScroll>
      <UnsavedChangesGuard isDirty={isDirty} />
    </Page>
  )
}
