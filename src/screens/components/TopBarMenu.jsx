import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Menu } from 'react-native-paper'

import { RoundButton } from '../../ui'

/** Each item is an `{ icon, label, onPress }`. */
export default function TopBarMenu({ items }) {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)

  function choose(item) {
    setIsOpen(false)
    item.onPress()
  }

  const button = (
    <RoundButton
      isOnHeader
      icon="dots-vertical"
      label={t('common.more')}
      onPress={() => setIsOpen(true)}
    />
  )

  return (
    <Menu
      visible={isOpen}
      anchor={button}
      anchorPosition="bottom"
      onDismiss={() => setIsOpen(false)}
    >
      <View role="menu">
        {items.map(item => (
          <Menu.Item
            key={item.label}
            leadingIcon={item.icon}
            title={item.label}
            onPress={() => choose(item)}
          />
        ))}
      </View>
    </Menu>
  )
}
