import { findBestLanguageTag, getCountry, getTimeZone } from 'react-native-localize'

import { LANGUAGES } from '../../rules/languages'

export function readLocale() {
  return {
    language: findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',
    country: getCountry(),
    timeZone: getTimeZone()
  }
}
