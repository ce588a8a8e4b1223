import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { isActiveWearer } from '../../../../rules/roles'
import { useRemoveMemberMutation } from '../../../store/api'
import { selectUserId } from '../../../store/auth'
import { InfoRow, Notice, RoundButton } from '../../../ui'
import PersonAvatar from '../../components/PersonAvatar'
import RequestDialog from '../../components/RequestDialog'
import { useTimeWords } from '../../hooks/useTimeWords'

export default function MemberRow({ beacon, member }) {
  const { t } = useTranslation()
  const { age } = useTimeWords()
  const navigation = useNavigation()
  const isMe = useSelector(selectUserId) === member.userId
  const [removeMember] = useRemoveMemberMutation()
  const [isRemoving, setIsRemoving] = useState(false)

  const name = member.displayName ?? member.email ?? t('common.someone')
  const status = t(`people.status.${member.status}`, { age: age(member.invitedAt) })
  const canRemove = member.role !== 'owner' && (isMe || beacon.roles.includes('owner'))
  const removal = `people.${removalKind(member, isMe)}`

  function handleRemoved() {
    const hasLeftBeacon = isMe && beacon.roles.length === 1 && member.status === 'active'
    if (hasLeftBeacon) navigation.popToTop()
    else setIsRemoving(false)
  }

  return (
    <>
      <InfoRow
        leading={<PersonAvatar person={member} size={40} />}
        title={isMe ? t('people.you', { name }) : name}
        text={member.email && !isMe ? `${status}\n${member.email}` : status}
        trailing={
          canRemove && (
            <RoundButton
              icon="close"
              label={t(`${removal}.action`, { name })}
              onPress={() => setIsRemoving(true)}
            />
          )
        }
      />
      {isRemoving && (
        <RequestDialog
          title={t(`${removal}.title`, { name })}
          text={t(`${removal}.text`, { name, context: member.role })}
          confirmLabel={t(`${removal}.confirm`)}
          send={() => removeMember(member)}
          onDone={handleRemoved}
          onClose={() => setIsRemoving(false)}
        >
          {isActiveWearer(member) && (
            <Notice icon="delete-outline" text={t('people.trackIsErased')} />
          )}
        </RequestDialog>
      )}
    </>
  )
}

function removalKind(member, isMe) {
  if (member.status !== 'active') return 'withdraw'
  return isMe ? 'leave' : 'remove'
}
