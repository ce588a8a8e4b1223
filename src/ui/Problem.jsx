import Notice from './Notice'

/** Why something failed, also read out by screen readers. Nothing while there is no `text`. */
export default function Problem({ lead, text }) {
  if (!text) return null
  return <Notice isAnnounced icon="alert-circle-outline" lead={lead} text={text} />
}
