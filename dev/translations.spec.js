import assert from 'node:assert/strict'
import { readdirSync, readFileSync } from 'node:fs'
import { describe, it } from 'node:test'

function readJson(file) {
  return JSON.parse(readFileSync(file, 'utf8'))
}

/** `{ a: { b: 'Hi {{name}}' } }` gives `{ 'a.b': ['name'] }`. */
function placeholdersByKey(texts, prefix = '') {
  const result = {}
  for (const [key, value] of Object.entries(texts)) {
    if (typeof value === 'string') result[prefix + key] = findAll(/{{(\w+)/g, value).sort()
    else Object.assign(result, placeholdersByKey(value, `${prefix}${key}.`))
  }
  return result
}

function findAll(pattern, text) {
  return [...text.matchAll(pattern)].map(match => match[1])
}

function sourceOf(folder) {
  const files = readdirSync(folder, { recursive: true }).filter(file =>
    /(?<!\.spec)\.jsx?$/.test(file)
  )
  return files.map(file => readFileSync(`${folder}/${file}`, 'utf8')).join('\n')
}

describe('French', () => {
  for (const pattern of ['src/i18n/resources/LANGUAGE/app.json', 'server/texts/LANGUAGE.json']) {
    it(`has the same keys and placeholders as English in ${pattern}`, () => {
      const textsIn = language => placeholdersByKey(readJson(pattern.replace('LANGUAGE', language)))

      assert.deepEqual(textsIn('fr'), textsIn('en'))
    })
  }

  it('has every refusal that the server words', () => {
    const french = readJson('src/i18n/resources/fr/refusals.json')
    const refusals = findAll(
      /new Refusal\(\s*\d+,\s*'([^']+)'/g,
      sourceOf('server') + sourceOf('rules')
    )

    assert.ok(refusals.includes('Unknown code'))
    assert.deepEqual(
      refusals.filter(message => !french[message]),
      []
    )
  })
})

describe('English', () => {
  it('has every key that the app spells out', () => {
    const defined = Object.keys(placeholdersByKey(readJson('src/i18n/resources/en/app.json')))
    const withoutPlurals = defined.map(key => key.replace(/_\w+$/, ''))
    const used = findAll(/\bt\('([\w.]+)'/g, sourceOf('src'))

    assert.ok(used.includes('common.save'))
    assert.deepEqual(
      used.filter(key => !withoutPlurals.includes(key)),
      []
    )
  })
})
