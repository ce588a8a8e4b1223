import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useRenameBeaconMutation, useUnlinkBeaconMutation } from '../../../store/api'
import { InfoRow, Notice, Section } from '../../../ui'
import RequestDialog from '../../components/RequestDialog'
import TransferDialog from './TransferDialog'

export default function OwnerTools({ beacon, members }) {
  const { t } = useTranslation()
  const [dialog, setDialog] = useState(null)
  const close = () => setDialog(null)

  return (
    <>
      <Section title={t('people.thisBeacon', { serial: beacon.serial })}>
        <InfoRow
          icon="pencil-outline"
          title={t('people.rename')}
          onPress={() => setDialog('rename')}
        />
        <InfoRow
          icon="key-outline"
          title={t('people.transfer.action')}
          onPress={() => setDialog('transfer')}
        />
        <InfoRow
          icon="link-off"
          title={t('people.unlink.action')}
          onPress={() => setDialog('unlink')}
        />
      </Section>
      {dialog === 'rename' && <RenameDialog beacon={beacon} onClose={close} />}
      {dialog === 'transfer' && (
        <TransferDialog beacon={beacon} members={members} onClose={close} />
      )}
      {dialog === 'unlink' && <UnlinkDialog beacon={beacon} onClose={close} />}
    </>
  )
}

function RenameDialog({ beacon, onClose }) {
  const { t } = useTranslation()
  const [renameBeacon] = useRenameBeaconMutation()

  return (
    <RequestDialog
      title={t('people.rename')}
      confirmLabel={t('common.save')}
      field={{ label: t('addBeacon.name.label'), value: beacon.name }}
      send={name => renameBeacon({ beaconId: beacon.id, name })}
      onClose={onClose}
    />
  )
}

function UnlinkDialog({ beacon, onClose }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [unlinkBeacon] = useUnlinkBeaconMutation()

  return (
    <RequestDialog
      title={t('people.unlink.title', { name: beacon.name })}
      text={t('people.unlink.text')}
      confirmLabel={t('people.unlink.confirm')}
      send={() => unlinkBeacon(beacon.id)}
      onDone={navigation.popToTop}
      onClose={onClose}
    >
      <Notice icon="delete-outline" text={t('people.trackIsErased')} />
    </RequestDialog>
  )
}
