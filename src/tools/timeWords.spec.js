import { at, NOON } from '../../dev/testing/examples'
import { createI18n } from '../i18n'
import { timeWords } from './timeWords'

function wordsIn(language) {
  return timeWords({ t: createI18n(language).t, language, now: NOON })
}

describe('time in words', () => {
  it('never gives a negative age', () => {
    expect(wordsIn('en').age(at('12:02'))).toBe('just now')
  })

  it('keeps the minutes of an age of over an hour', () => {
    expect(wordsIn('en').age(at('10:01'))).toMatch(/^1\sh 59\smin ago$/)
  })

  it('adds the date to a time of another day', () => {
    expect(wordsIn('fr').moment(new Date('2027-01-06T13:26Z'))).toBe('14:26 le 6 janv.')
  })
})
