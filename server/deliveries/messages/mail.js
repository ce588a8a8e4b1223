import escapeHtml from 'escape-html'

import { formatPosition, mapLink } from '../../../rules/coordinates.js'
import { sentencesOf } from './sentences.js'

const ALERT_RED = '#BA1A1A'
const CALM_BLUE = '#0B4F6C'

export function writeMail(message, now) {
  const { t, headline, position, stillOpen, call } = sentencesOf(message, now)
  const title = headline()
  if (message.occasion === 'closed') {
    return layOut({ title, color: CALM_BLUE, lines: [stillOpen()] })
  }

  const lines = [
    position(fix => formatPosition(fix).join(' ')),
    call(),
    message.gearNote && t('mail.gear', { note: message.gearNote }),
    t('mail.advice')
  ]
  const link = message.fixAt && { label: t('mail.map'), url: mapLink(message) }
  return layOut({ title, color: ALERT_RED, lines: lines.filter(Boolean), link })
}

function layOut({ title, color, lines, link }) {
  const textParts = [title, ...lines]
  const htmlParts = [
    `<h1 style="background:${color};color:#FFFFFF;font-size:22px;padding:16px">${escapeHtml(title)}</h1>`,
    ...lines.map(line => `<p>${escapeHtml(line)}</p>`)
  ]
  if (link) {
    textParts.push(`${link.label}\n${link.url}`)
    htmlParts.push(`<p><a href="${escapeHtml(link.url)}">${escapeHtml(link.label)}</a></p>`)
  }

  return {
    subject: `[Vigie] ${title}`,
    text: textParts.join('\n\n'),
    html: `<div style="font:18px/1.4 sans-serif;max-width:560px">${htmlParts.join('\n')}</div>`
  }
}
