import { Children, Fragment } from 'react'
import { View } from 'react-native'
import { Divider } from 'react-native-paper'

import { useStyles } from '../styles/useStyles'
import Panel from './Panel'
import SectionTitle from './SectionTitle'

/** A titled card of rows, with a line between them. */
export default function Section({ title, children }) {
  const styles = useStyles(stylesFor)

  return (
    <View style={styles.section}>
      <SectionTitle>{title}</SectionTitle>
      <Panel>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider bold horizontalInset />}
            {row}
          </Fragment>
        ))}
      </Panel>
    </View>
  )
}

function stylesFor({ grid }) {
  return {
    section: { gap: grid(1), paddingTop: grid(0.5) }
  }
}
