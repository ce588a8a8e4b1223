import { useEffect } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { Icon, Text, TouchableRipple } from 'react-native-paper'

import { faces } from '../styles/fonts'
import { useStyles } from '../styles/useStyles'
import { useTone } from '../styles/useTone'

/** A coloured message, with an optional `lead` in bold. A banner runs from edge to edge. */
export default function Notice({
  tone = 'warning',
  icon,
  lead,
  text,
  isBanner,
  isAnnounced,
  onPress
}) {
  const styles = useStyles(stylesFor)
  const { fill, ink } = useTone(tone)
  const boxStyle = [!isBanner && styles.rounded, { backgroundColor: fill }]

  const announcement = isAnnounced && [lead, text].join(' ')
  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement)
  }, [announcement])

  const content = (
    <View style={styles.content}>
      <Icon source={icon} size={24} color={ink} />
      <Text style={[styles.text, { color: ink }]}>
        {lead && <Text style={[faces.medium, { color: ink }]}>{lead} </Text>}
        {text}
      </Text>
      {onPress && <Icon source="chevron-right" size={24} color={ink} />}
    </View>
  )

  if (!onPress) return <View style={boxStyle}>{content}</View>
  return (
    <TouchableRipple role="button" borderless style={boxStyle} onPress={() => onPress()}>
      {content}
    </TouchableRipple>
  )
}

function stylesFor({ grid }) {
  return {
    rounded: { borderRadius: grid(1.5) },
    content: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: grid(1.5),
      minHeight: grid(6),
      paddingHorizontal: grid(2),
      paddingVertical: grid(1.25)
    },
    text: { flex: 1, fontSize: 15, lineHeight: 20 }
  }
}
