import { createRequire } from 'node:module'

import { createInstance } from 'i18next'

const require = createRequire(import.meta.url)

const i18n = createInstance()
await i18n.init({
  fallbackLng: 'en',
  resources: {
    en: { translation: require('./en.json') },
    fr: { translation: require('./fr.json') }
  },
  // These are plain texts. Whatever puts one into HTML escapes it whole.
  interpolation: { escapeValue: false }
})

export function translatorFor(language) {
  return i18n.getFixedT(language)
}
