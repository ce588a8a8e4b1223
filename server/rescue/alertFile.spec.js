import assert from 'node:assert/strict'
import { spawnSync } from 'node:child_process'
import { describe, it } from 'node:test'

import { fixAt } from '../../dev/testing/examples.js'
import { startRescueScene } from '../../dev/testing/rescueScene.js'
import { serverForSpecs } from '../../dev/testing/serverForSpecs.js'

// The path of the CAP 1.2 XSD, which is OASIS's and so is not kept here.
const { CAP_SCHEMA } = process.env

function valuesOf(name, { info }) {
  return info.parameter.filter(({ valueName }) => valueName === name).map(({ value }) => value)
}

describe('the alert file', async () => {
  const server = await serverForSpecs()
  const centre = server.outside.rescueCentre

  async function fileFor(options) {
    const scene = await startRescueScene(server, options)
    await scene.handOff(scene.owner)
    await server.settle()
    return { ...scene, file: centre.received[0] }
  }

  async function wholeCase() {
    const { beacon, owner, close } = await fileFor()
    await beacon.report({ fixes: [fixAt('12:00')] })
    await close(owner)
    await server.settle()
    return centre.received
  }

  it('is a private rescue message about its alert', async () => {
    const { file, alert } = await fileFor()

    assert.deepEqual(
      [file.scope, file.info.category, file.incidents],
      ['Private', 'Rescue', alert.id]
    )
  })

  it('says who is in trouble', async () => {
    const { file, wearer } = await fileFor()

    assert.deepEqual(valuesOf('wearerName', file), ['Léa Martin'])
    assert.deepEqual(valuesOf('wearerPhone', file), [wearer.phoneE164])
    assert.deepEqual(valuesOf('gearNote', file), ['Red kite'])
  })

  it('says what happened and when', async () => {
    const { file } = await fileFor()

    assert.deepEqual(valuesOf('alert', file), ['manual 2027-01-07T12:00:00-00:00 active'])
  })

  it('says who called', async () => {
    const { file, owner } = await fileFor()

    assert.equal(file.info.contact, `Yann Guillou, ${owner.phoneE164}`)
  })

  it('lists the last 10 fixes', async () => {
    const fixes = Array.from({ length: 12 }, (_, index) => fixAt(`11:${40 + index}`))

    const { file } = await fileFor({ fixes })

    assert.equal(valuesOf('fix', file).length, 10)
    assert.equal(valuesOf('fix', file).at(-1), '2027-01-07T11:51:00-00:00 47.521400,-3.048617 12 m')
  })

  it('says when the position is stale', async () => {
    const { file } = await fileFor({ fixes: [fixAt('10:00')] })

    assert.match(file.info.description, /^No recent position/)
  })

  it('says when the position is unknown', async () => {
    const { file } = await fileFor({ fixes: [] })

    assert.match(file.info.description, /^Position unknown/)
    assert.equal(file.info.area, undefined)
  })

  it('gives the owner when the wearer is unknown', async () => {
    const owner = await server.addAccount({ displayName: 'Yann Guillou' })

    const { file } = await fileFor({ crew: { owner, beacon: await server.addBeacon({ owner }) } })

    assert.deepEqual(valuesOf('wearerName', file), ['wearer unknown'])
    assert.deepEqual(valuesOf('owner', file), [`Yann Guillou, ${owner.phoneE164}`])
  })

  for (const displayName of ['A&B <c>', 'A&amp;B; ]]>']) {
    it(`keeps the name ${displayName} as text`, async () => {
      const owner = await server.addAccount({ displayName })
      const beacon = await server.addBeacon({ owner, wearer: owner })

      const { file } = await fileFor({ crew: { owner, beacon } })

      assert.deepEqual(valuesOf('wearerName', file), [displayName])
    })
  }

  it('refers to the messages that it follows', async () => {
    const [alert, update, cancel] = await wholeCase()
    const referenceTo = ({ sender, identifier, sent }) => `${sender},${identifier},${sent}`

    assert.equal(update.references, referenceTo(alert))
    assert.equal(cancel.references, `${referenceTo(alert)} ${referenceTo(update)}`)
  })

  for (const type of ['Alert', 'Update', 'Cancel']) {
    it(
      `is valid CAP 1.2 as an ${type} message`,
      { skip: !CAP_SCHEMA && 'CAP_SCHEMA is not set' },
      async () => {
        const { xml } = (await wholeCase()).find(({ msgType }) => msgType === type)

        const { stderr } = spawnSync('xmllint', ['--noout', '--schema', CAP_SCHEMA, '-'], {
          input: xml
        })

        assert.equal(String(stderr).trim(), '- validates')
      }
    )
  }
})
