import InfoRow from './InfoRow'
import Toggle from './Toggle'

export default function ToggleRow({ title, text, ...toggleProps }) {
  return <InfoRow title={title} text={text} trailing={<Toggle label={title} {...toggleProps} />} />
}
