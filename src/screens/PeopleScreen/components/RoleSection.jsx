import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon, useTheme } from 'react-native-paper'

import { hasFreeSlot, MAX_REFERENTS, slotHolders } from '../../../../rules/roles'
import { useStyles } from '../../../styles/useStyles'
import { InfoRow, Section } from '../../../ui'
import InviteDialog from './InviteDialog'
import MemberRow from './MemberRow'

export default function RoleSection({ memberRole, beacon, members }) {
  const { t } = useTranslation()
  const [isInviting, setIsInviting] = useState(false)

  const listed = members.filter(member => member.role === memberRole)
  const taken = slotHolders(members, memberRole).length
  const isFull = !hasFreeSlot(members, memberRole)
  // A full list of referents keeps its row, which tells the owner how to make room.
  const canInvite = beacon.roles.includes('owner') && (!isFull || memberRole === 'referent')

  return (
    <>
      <Section title={t(`people.${memberRole}.title`, { taken, slots: MAX_REFERENTS })}>
        {listed.map(member => (
          <MemberRow key={member.id} beacon={beacon} member={member} />
        ))}
        {canInvite && (
          <InfoRow
            leading={<EmptySlot icon="plus" />}
            title={t(`people.${memberRole}.invite`)}
            text={isFull ? t('people.makeRoom') : t('people.needsAccount')}
            onPress={() => setIsInviting(true)}
          />
        )}
        {!canInvite && taken === 0 && (
          <InfoRow
            leading={<EmptySlot icon="account-outline" />}
            title={t('people.nobodyYet')}
            text={t('people.ownerInvites')}
          />
        )}
      </Section>
      {isInviting && (
        <InviteDialog
          memberRole={memberRole}
          beacon={beacon}
          onClose={() => setIsInviting(false)}
        />
      )}
    </>
  )
}

function EmptySlot({ icon }) {
  const { colors } = useTheme()
  const styles = useStyles(stylesFor)

  return (
    <View style={styles.slot}>
      <Icon source={icon} size={24} color={colors.primary} />
    </View>
  )
}

function stylesFor({ colors, grid }) {
  return {
    slot: {
      width: grid(5),
      height: grid(5),
      alignItems: 'center',
      justifyContent: 'center',
      borderColor: colors.primary,
      borderRadius: grid(2.5),
      borderStyle: 'dashed',
      borderWidth: 1
    }
  }
}
