// Hermes has no Intl.PluralRules.
import 'intl-pluralrules'

import { createInstance } from 'i18next'

import english from './resources/en/app.json'
import french from './resources/fr/app.json'
import frenchRefusals from './resources/fr/refusals.json'

export function createI18n(language) {
  const i18n = createInstance()
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'app',
    // The server's refusals come in English and are their own keys.
    resources: { en: { app: english }, fr: { app: french, refusals: frenchRefusals } },
    initAsync: false,
    interpolation: { escapeValue: false }
  })
  return i18n
}
